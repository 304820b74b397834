import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useUnistyles } from 'react-native-unistyles';

import { useAppliedTheme } from '@/hooks/use-applied-theme';
import { useDailyMaintenance } from '@/hooks/use-daily-maintenance';
import { useProfile } from '@/hooks/use-profile';
import { useServiceEvents } from '@/hooks/use-service-events';

import { SessionToasts } from './session-toasts';
import { StartupErrorScreen } from './startup-error-screen';

const APP_ROUTES = [
    '(tabs)',
    'attempts/[attemptId]/compare',
    'attempts/[attemptId]/index',
    'days/[dayKey]',
    'history',
    'plan/add',
    'plan/index',
    'sensors',
    'sessions/[sessionId]',
    'setup',
    'techniques/[techniqueId]',
];

/**
 * Null until the profile is read. Once true it stays true, so that deleting all data lands on
 * Today and onboarding returns only at the next launch.
 */
function useIsOnboarded(onboardingDone: boolean | undefined): boolean | null {
    const [isOnboarded, setIsOnboarded] = useState<boolean | null>(null);
    if (!isOnboarded && onboardingDone !== undefined && onboardingDone !== isOnboarded) {
        setIsOnboarded(onboardingDone);
    }
    return isOnboarded;
}

function AppStack({ isOnboarded }: { isOnboarded: boolean }) {
    const { theme } = useUnistyles();
    const isMotionReduced = useReducedMotion();

    useEffect(() => SplashScreen.hide(), []);

    return (
        <>
            <StatusBar style={theme.isDark ? 'light' : 'dark'} />
            <SessionToasts />
            <Stack
                screenOptions={{
                    headerShown: false,
                    animation: isMotionReduced ? 'fade' : 'default',
                    contentStyle: { backgroundColor: theme.colors.background },
                }}
            >
                <Stack.Protected guard={isOnboarded}>
                    {APP_ROUTES.map((name) => (
                        <Stack.Screen key={name} name={name} />
                    ))}
                    <Stack.Screen
                        name="live"
                        options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
                    />
                </Stack.Protected>
                <Stack.Protected guard={!isOnboarded}>
                    <Stack.Screen name="onboarding" />
                </Stack.Protected>
            </Stack>
        </>
    );
}

export function RootNavigator() {
    const profile = useProfile();
    const isOnboarded = useIsOnboarded(profile.data?.onboardingDone);

    useAppliedTheme();
    useServiceEvents();
    useDailyMaintenance();

    if (isOnboarded !== null) {
        return <AppStack isOnboarded={isOnboarded} />;
    }
    return profile.isError ? (
        <StartupErrorScreen isDatabaseNewer={false} onRetry={profile.refetch} />
    ) : null;
}
