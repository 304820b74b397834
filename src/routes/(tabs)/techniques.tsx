export { TechniquesScreen as default } from '@/screens/techniques/techniques-screen';
