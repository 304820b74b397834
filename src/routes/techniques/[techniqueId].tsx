export { TechniqueDetailScreen as default } from '@/screens/technique-detail/technique-detail-screen';
