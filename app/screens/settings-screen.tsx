import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DataSection } from '@widgets/settings/data-section';
import { useFilePicker } from '@features/import/ui/use-file-picker';
import { AppLockRow } from '@features/lock/app-lock-row';
import { PreferenceRows } from '@features/preferences/preference-rows';
import { PurchaseCard } from '@features/purchase/purchase-card';
import { ReminderRows } from '@features/reminder/reminder-rows';
import { LinkRow, RowGroup } from '@shared/ui/row';
import { Screen, ScreenScrollView } from '@shared/ui/screen';
import type { TabScreenProps } from '../navigation/routes';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactNode {
    const { t } = useTranslation();
    const pickFile = useFilePicker(file => navigation.navigate('ImportPreview', { file }));
    return (
        <Screen title={t('tabs.settings')} hasTabBar>
            <ScreenScrollView>
                <PurchaseCard />
                <RowGroup>
                    <AppLockRow />
                    <ReminderRows />
                    <PreferenceRows />
                </RowGroup>
                <DataSection onImport={pickFile} onErase={() => navigation.navigate('DeleteAll')} />
                <RowGroup>
                    <LinkRow icon={Info} label={t('about.title')} onPress={() => navigation.navigate('About')} />
                </RowGroup>
            </ScreenScrollView>
        </Screen>
    );
}
