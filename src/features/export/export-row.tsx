import FileUp from 'lucide-react-native/icons/file-up';
import Sheet from 'lucide-react-native/icons/sheet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccessGate } from '@entities/access/access-gate';
import { useUpdateSettings } from '@entities/settings/use-update-settings';
import { useToday } from '@shared/dates/today-provider';
import { LinkRow } from '@shared/ui/row';
import type { ExportFormat } from './export-files';
import { ExportSheet } from './export-sheet';

const FORMAT_ICONS = { csv: FileUp, xlsx: Sheet };

export function ExportRow({ format }: { format: ExportFormat }): ReactNode {
    const { t } = useTranslation();
    const today = useToday();
    const requireFullAccess = useAccessGate();
    const updateSettings = useUpdateSettings();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <LinkRow
                icon={FORMAT_ICONS[format]}
                label={t(`export.title.${format}`)}
                onPress={() => requireFullAccess(() => setIsOpen(true))}
            />
            {isOpen && (
                <ExportSheet
                    format={format}
                    onFullExport={() => updateSettings({ lastFullExport: { date: today, epochMs: Date.now() } })}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
