import './global.css';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { RecoveryFlow } from '@widgets/recovery/recovery-flow';
import { WidgetSync } from '@features/home-widget/widget-sync';
import { PurchaseProvider } from '@features/purchase/purchase-provider';
import { ReminderSync } from '@features/reminder/reminder-sync';
import { openDatabase, type Database } from '@entities/persistence/open-database';
import { ignoreError } from '@shared/lib/async';
import type { DeviceServices } from '@shared/services/types';
import { useAppFonts } from '@shared/theme/use-app-fonts';
import { AppProviders } from './app-providers';
import { RootNavigator } from './navigation/root-navigator';

preventAutoHideAsync().catch(ignoreError);

export function App({ services }: { services: DeviceServices }): ReactNode {
    const areFontsReady = useAppFonts();
    const [database, setDatabase] = useState<Database | null>(null);
    const isReady = areFontsReady && database !== null;

    const reopenDatabase = useCallback(async () => {
        const nextDatabase = await openDatabase(services.storage);
        setDatabase(nextDatabase);
        return nextDatabase;
    }, [services]);

    useEffect(() => {
        void openDatabase(services.storage).then(setDatabase);
        // A share target may read its file late, so files are removed at the next launch instead of after sharing.
        services.files.removeTemporaryFiles().catch(ignoreError);
    }, [services]);

    useEffect(() => {
        if (isReady) hideSplashScreen();
    }, [isReady]);

    if (!isReady) return null;
    return (
        <AppProviders services={services} database={database}>
            {database.recovery ? (
                <RecoveryFlow recovery={database.recovery} reopenDatabase={reopenDatabase} />
            ) : (
                <PurchaseProvider>
                    <RootNavigator />
                    <WidgetSync />
                    <ReminderSync />
                </PurchaseProvider>
            )}
        </AppProviders>
    );
}
