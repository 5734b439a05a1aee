import FileText from 'lucide-react-native/icons/file-text';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ListRenderItemInfo } from 'react-native';
import { MessageCard } from '@shared/ui/message-card';
import { ScreenList } from '@shared/ui/screen-list';
import { SectionHeader } from '@shared/ui/section-header';
import type { ReportRow, ReportTable } from '../model/report-tables';
import { PreviewSummary } from './preview-summary';
import { PreviewTableHeader, PreviewTableRow } from './preview-table';
import { ReportOptions } from './report-options';
import type { ReportDraft } from './use-report-draft';

interface PreviewItem {
    readonly table: ReportTable;
    readonly row: ReportRow;
}

function renderPreviewItem({ item: { table, row } }: ListRenderItemInfo<PreviewItem>): ReactElement {
    return (
        <View className="border-x border-line px-4">
            {row === table.rows[0] && <PreviewTableHeader table={table} />}
            <PreviewTableRow row={row} />
        </View>
    );
}

/** The options above a preview of everything that the PDF will contain. */
export function ReportEditor({ draft }: { draft: ReportDraft }): ReactNode {
    const { t } = useTranslation();
    const { model } = draft;
    const items = useMemo(
        () => model?.detailTables.flatMap(table => table.rows.map(row => ({ table, row }))) ?? [],
        [model]
    );

    const header = (
        <View className="gap-3">
            <ReportOptions draft={draft} />
            <SectionHeader title={t('report.preview')} />
            {model ? (
                <PreviewSummary model={model} title={draft.title.trim()} />
            ) : (
                <MessageCard icon={FileText} title={t('export.empty')} message={t('period.emptyHint')} />
            )}
        </View>
    );
    const footer = model && <View className="h-6 rounded-b-card border-x border-b border-line" />;

    return (
        <ScreenList
            data={items}
            renderItem={renderPreviewItem}
            ListHeaderComponent={header}
            ListFooterComponent={footer}
        />
    );
}
