export { LiveSessionScreen as default } from '@/screens/live-session/live-session-screen';
