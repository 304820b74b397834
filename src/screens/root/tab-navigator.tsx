import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from './components/tab-bar';

export function TabNavigator() {
    return (
        <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }} />
    );
}
