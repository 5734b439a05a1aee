import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportActions } from '@features/report/ui/report-actions';
import { ReportEditor } from '@features/report/ui/report-editor';
import { useReportDraft } from '@features/report/ui/use-report-draft';
import { Screen } from '@shared/ui/screen';
import type { StackScreenProps } from '../navigation/routes';

export function ReportScreen({ navigation, route }: StackScreenProps<'Report'>): ReactNode {
    const { t } = useTranslation();
    const draft = useReportDraft(route.params.range);
    return (
        <Screen title={t('report.title')} onBack={navigation.goBack} footer={<ReportActions draft={draft} />}>
            <ReportEditor draft={draft} />
        </Screen>
    );
}
