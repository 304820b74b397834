export { TabNavigator as default } from '@/screens/root/tab-navigator';
