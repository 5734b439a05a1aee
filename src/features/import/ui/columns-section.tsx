import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Gauge from 'lucide-react-native/icons/gauge';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listIntegers } from '@shared/lib/collections';
import { abbreviateText } from '@shared/lib/text';
import { Caption } from '@shared/ui/caption';
import { RowGroup } from '@shared/ui/row';
import { SectionHeader } from '@shared/ui/section-header';
import { SelectRow } from '@shared/ui/select-row';
import type { CsvTable } from '../file/csv-table';
import { assignColumn } from '../mapping/import-mapping';
import type { LoadedImport } from './use-import-preview';

const MAX_LABEL_LENGTH = 40;
const SAMPLE_ROW_COUNT = 200;

const ROLES = [
    { role: 'date', icon: Calendar, usage: 'required' },
    { role: 'time', icon: Clock, usage: 'optional' },
    { role: 'minute', icon: Clock, usage: 'preset' },
    { role: 'rating', icon: Gauge, usage: 'required' },
    { role: 'noteTitle', icon: Type, usage: 'preset' },
    { role: 'note', icon: NotebookPen, usage: 'optional' },
] as const;

function findSampleValue({ rows }: CsvTable, columnIndex: number): string {
    const values = rows.slice(0, SAMPLE_ROW_COUNT).map(row => row.cells[columnIndex]?.trim());
    return abbreviateText(values.find(Boolean) ?? '', MAX_LABEL_LENGTH);
}

export function ColumnsSection({
    loaded: { table, mapping, preview, setMapping },
}: {
    loaded: LoadedImport;
}): ReactNode {
    const { t } = useTranslation();
    const { preset, columns } = mapping;
    const options = listIntegers(table.columnCount).map(index => ({
        value: index,
        label:
            abbreviateText(table.header[index] ?? '', MAX_LABEL_LENGTH) || t('import.column', { position: index + 1 }),
        description: findSampleValue(table, index),
    }));
    const unusedNames = preview.unusedColumnIndexes.map(index => options[index].label);
    const visibleRoles = ROLES.filter(({ role, usage }) => usage !== 'preset' || preset?.columns[role]);

    return (
        <>
            <SectionHeader title={t('import.columns')} detail={preset?.name} />
            <RowGroup>
                {visibleRoles.map(({ role, icon, usage }) => (
                    <SelectRow<number | null>
                        key={role}
                        icon={icon}
                        label={t(`fields.${role}`)}
                        options={
                            usage === 'required' ? options : [{ value: null, label: t('import.noColumn') }, ...options]
                        }
                        selectedValue={columns[role]}
                        onSelect={columnIndex => setMapping(assignColumn(mapping, role, columnIndex))}
                    />
                ))}
            </RowGroup>
            {unusedNames.length > 0 && (
                <Caption className="px-1">{t('import.unusedColumns', { names: unusedNames.join(', ') })}</Caption>
            )}
        </>
    );
}
