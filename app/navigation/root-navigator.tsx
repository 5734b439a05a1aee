import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useLocalization } from '@shared/i18n/localization-provider';
import { useExternalOpen } from '@shared/services/use-external-open';
import { useTheme } from '@shared/theme/theme-provider';
import { AboutScreen } from '../screens/about-screen';
import { DeleteAllScreen } from '../screens/delete-all-screen';
import { EditEntryScreen } from '../screens/edit-entry-screen';
import { HistoryScreen } from '../screens/history-screen';
import { ImportPreviewScreen } from '../screens/import-preview-screen';
import { PatternsScreen } from '../screens/patterns-screen';
import { ReportScreen } from '../screens/report-screen';
import { SearchScreen } from '../screens/search-screen';
import { SettingsScreen } from '../screens/settings-screen';
import { StatisticsScreen } from '../screens/statistics-screen';
import { TodayScreen } from '../screens/today-screen';
import type { StackRoutes, TabRoutes } from './routes';
import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();
const SCREEN_OPTIONS = { headerShown: false };

function TabNavigator(): ReactNode {
    return (
        <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={tabBarProps => <TabBar {...tabBarProps} />}>
            <Tabs.Screen name="Today" component={TodayScreen} />
            <Tabs.Screen name="History" component={HistoryScreen} />
            <Tabs.Screen name="Statistics" component={StatisticsScreen} />
            <Tabs.Screen name="Settings" component={SettingsScreen} />
        </Tabs.Navigator>
    );
}

export function RootNavigator(): ReactNode {
    const { palette, colorScheme } = useTheme();
    const { isRightToLeft } = useLocalization();
    const navigationRef = useNavigationContainerRef<StackRoutes>();
    const theme = useMemo(
        () => ({
            ...DefaultTheme,
            dark: colorScheme === 'dark',
            colors: { ...DefaultTheme.colors, background: palette.page },
        }),
        [palette, colorScheme]
    );

    // There is no linking configuration: every link opens Today, so none can reach a paid screen.
    useExternalOpen(() => {
        if (navigationRef.isReady()) navigationRef.navigate('Tabs', { screen: 'Today' }, { pop: true });
    });

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={theme}
            direction={isRightToLeft ? 'rtl' : 'ltr'}
            documentTitle={{ enabled: false }}
        >
            <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
                <Stack.Screen name="Tabs" component={TabNavigator} />
                <Stack.Screen name="EditEntry" component={EditEntryScreen} />
                <Stack.Screen name="Search" component={SearchScreen} />
                <Stack.Screen name="Patterns" component={PatternsScreen} />
                <Stack.Screen name="Report" component={ReportScreen} />
                <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
                <Stack.Screen name="DeleteAll" component={DeleteAllScreen} />
                <Stack.Screen name="About" component={AboutScreen} />
            </Stack.Navigator>
        </NavigationContainer>
    );
}
