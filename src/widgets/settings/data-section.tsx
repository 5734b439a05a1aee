import FileDown from 'lucide-react-native/icons/file-down';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExportRow } from '@features/export/export-row';
import { ExportStatus } from '@features/export/export-status';
import { Caption } from '@shared/ui/caption';
import { LinkRow, RowGroup } from '@shared/ui/row';
import { SectionHeader } from '@shared/ui/section-header';

export function DataSection({ onImport, onErase }: { onImport: () => void; onErase: () => void }): ReactNode {
    const { t } = useTranslation();
    return (
        <>
            <SectionHeader title={t('settings.data')} />
            <RowGroup>
                <ExportRow format="csv" />
                <ExportRow format="xlsx" />
                <LinkRow icon={FileDown} label={t('import.row')} onPress={onImport} />
                <LinkRow icon={Trash} label={t('erase.title')} variant="danger" onPress={onErase} />
            </RowGroup>
            <View className="-mt-1 gap-1 px-1 pb-1">
                <ExportStatus />
                <Caption>{t('settings.moveHint')}</Caption>
            </View>
        </>
    );
}
