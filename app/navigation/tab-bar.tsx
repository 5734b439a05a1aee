import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Settings from 'lucide-react-native/icons/settings-2';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { playTapHaptic } from '@shared/ui/haptics';
import { Icon } from '@shared/ui/icon';
import { Text } from '@shared/ui/text';
import { Touchable } from '@shared/ui/touchable';

const TABS = [
    { name: 'Today', labelKey: 'tabs.today', icon: Sun },
    { name: 'History', labelKey: 'tabs.history', icon: CalendarDays },
    { name: 'Statistics', labelKey: 'tabs.statistics', icon: ChartLine },
    { name: 'Settings', labelKey: 'tabs.settings', icon: Settings },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
    const { t } = useTranslation();

    function openTab(name: string): void {
        playTapHaptic();
        navigation.navigate(name, undefined, { merge: true });
    }

    return (
        <View className="bg-page" style={{ paddingBottom: insets.bottom }}>
            <View role="tablist" className="w-full max-w-content flex-row self-center">
                {TABS.map(({ name, labelKey, icon }) => {
                    const isSelected = state.routes[state.index].name === name;
                    const color = isSelected ? 'ink' : 'muted';
                    return (
                        <Touchable
                            key={name}
                            role="tab"
                            label={t(labelKey)}
                            aria-selected={isSelected}
                            onPress={() => openTab(name)}
                            className="h-14 flex-1 items-center justify-center gap-0.5"
                        >
                            <Icon icon={icon} size={25} color={color} />
                            <Text
                                variant={color}
                                size="xs"
                                weight={isSelected ? 'bold' : 'regular'}
                                numberOfLines={1}
                                adjustsFontSizeToFit
                                isCompact
                            >
                                {t(labelKey)}
                            </Text>
                        </Touchable>
                    );
                })}
            </View>
        </View>
    );
}
