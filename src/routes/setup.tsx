export { OnboardingReplayScreen as default } from '@/screens/onboarding/onboarding-screen';
