export { NotFoundScreen as default } from '@/components/states/missing-screen';
