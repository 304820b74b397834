import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { Pressable } from '@/components/primitives/pressable';
import { HStack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { playSelectionHaptic } from '@/helpers/haptics';

const TABS = [
    { routeName: 'index', titleKey: 'today.title', icon: CalendarCheck },
    { routeName: 'techniques', titleKey: 'techniques.title', icon: CirclePlay },
    { routeName: 'progress', titleKey: 'progress.title', icon: ChartNoAxesColumn },
    { routeName: 'settings', titleKey: 'settings.title', icon: Settings2 },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps) {
    const { t } = useTranslation();

    return (
        <View style={styles.backdrop}>
            <HStack role="tablist" style={styles.bar}>
                {TABS.map(({ routeName, titleKey, icon }) => {
                    const isSelected = state.routes[state.index].name === routeName;
                    const color = isSelected ? 'text' : 'muted';
                    return (
                        <Pressable
                            key={routeName}
                            role="tab"
                            aria-selected={isSelected}
                            style={styles.tab}
                            onPress={() => {
                                playSelectionHaptic();
                                navigation.navigate(routeName);
                            }}
                        >
                            <Icon icon={icon} size={22} color={color} />
                            <Text
                                variant={isSelected ? 'captionLabel' : 'caption'}
                                color={color}
                                maxFontSizeMultiplier={1.2}
                            >
                                {t(titleKey)}
                            </Text>
                        </Pressable>
                    );
                })}
            </HStack>
        </View>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    backdrop: { backgroundColor: theme.colors.background },
    bar: {
        paddingBottom: runtime.insets.bottom,
        borderTopLeftRadius: theme.radius.tile,
        borderTopRightRadius: theme.radius.tile,
        backgroundColor: theme.colors.tabBar,
    },
    tab: {
        flex: 1,
        height: theme.controlSize.large,
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.space(1),
    },
}));
