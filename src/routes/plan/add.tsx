export { AddTechniquesScreen as default } from '@/screens/add-techniques/add-techniques-screen';
