import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalization } from '@shared/i18n/localization-provider';
import { Caption } from '@shared/ui/caption';
import { Card } from '@shared/ui/card';
import { ErrorText } from '@shared/ui/error-text';
import { Figure, FigureRow } from '@shared/ui/figure';
import { Icon } from '@shared/ui/icon';
import { Text } from '@shared/ui/text';
import { countSkippedRows, type PreviewRows } from '../preview/build-preview';

export function CountsCard({ fileName, rows }: { fileName: string; rows: PreviewRows | null }): ReactNode {
    const { t, formatInteger, formatDateRange } = useLocalization();
    return (
        <Card>
            <View className="flex-row items-center gap-3">
                <Icon icon={FileSpreadsheet} size={24} />
                <View className="flex-1 items-start">
                    <Text size="lg" weight="bold" numberOfLines={2} isUserContent className="max-w-full">
                        {fileName}
                    </Text>
                    {rows?.dateRange && <Caption>{formatDateRange(rows.dateRange, 'medium')}</Caption>}
                </View>
            </View>
            {rows && (
                <FigureRow>
                    <Figure
                        testID="import-valid"
                        label={t('import.valid')}
                        value={formatInteger(rows.newRows.length)}
                    />
                    <Figure
                        testID="import-duplicates"
                        label={t('import.duplicates')}
                        value={formatInteger(rows.duplicates.length)}
                    />
                    <Figure
                        testID="import-skipped"
                        label={t('import.skipped')}
                        value={formatInteger(countSkippedRows(rows))}
                    />
                </FigureRow>
            )}
            {rows && rows.embeddedRowsLine !== null && (
                <ErrorText message={t('import.embeddedRows', { line: rows.embeddedRowsLine })} />
            )}
        </Card>
    );
}
