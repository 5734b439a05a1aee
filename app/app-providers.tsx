import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider, useSelector } from 'react-redux';
import { LockGate } from '@features/lock/lock-gate';
import { DatabaseContext } from '@entities/persistence/database-context';
import type { Database } from '@entities/persistence/open-database';
import { selectSettings } from '@entities/settings/settings-slice';
import { TodayProvider } from '@shared/dates/today-provider';
import { LocalizationProvider } from '@shared/i18n/localization-provider';
import { ServicesContext } from '@shared/services/services-context';
import type { DeviceServices } from '@shared/services/types';
import { ThemeProvider } from '@shared/theme/theme-provider';
import { SheetHost } from '@shared/ui/sheet-host';
import { ToastProvider } from '@shared/ui/toast';
import { ErrorBoundary } from './error-boundary';

function InterfaceProviders({ children }: PropsWithChildren): ReactNode {
    const { appearance, language } = useSelector(selectSettings);
    return (
        <ThemeProvider appearance={appearance}>
            <LocalizationProvider language={language}>
                {/* Everything that can show log data, including toasts and sheets, is inside the lock. */}
                <LockGate>
                    <ErrorBoundary>
                        <TodayProvider>
                            <ToastProvider>
                                <SheetHost>{children}</SheetHost>
                            </ToastProvider>
                        </TodayProvider>
                    </ErrorBoundary>
                </LockGate>
            </LocalizationProvider>
        </ThemeProvider>
    );
}

interface AppProvidersProps extends PropsWithChildren {
    services: DeviceServices;
    database: Database;
}

export function AppProviders({ services, database, children }: AppProvidersProps): ReactNode {
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <ServicesContext value={services}>
                    <DatabaseContext value={database}>
                        <StoreProvider store={database.store}>
                            <InterfaceProviders>{children}</InterfaceProviders>
                        </StoreProvider>
                    </DatabaseContext>
                </ServicesContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
