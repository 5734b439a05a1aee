import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectLog } from '@entities/entry/log-slice';
import { selectSettings } from '@entities/settings/settings-slice';
import type { DateRange } from '@shared/dates/calendar';
import { useToday } from '@shared/dates/today-provider';
import { useLocalization } from '@shared/i18n/localization-provider';
import { buildReportModel, type ReportModel } from '../model/report-model';

export interface ReportDraft {
    readonly range: DateRange;
    readonly title: string;
    readonly model: ReportModel | null;
    readonly setRange: (range: DateRange) => void;
    readonly setTitle: (title: string) => void;
}

export function useReportDraft(initialRange: DateRange): ReportDraft {
    const localization = useLocalization();
    const today = useToday();
    const log = useSelector(selectLog);
    const { reportIncludeNotes: includeNotes, reportIncludeComparison: includeComparison } =
        useSelector(selectSettings);
    const [range, setRange] = useState(initialRange);
    const [title, setTitle] = useState('');
    const model = useMemo(
        () => buildReportModel(log, { range, today, includeNotes, includeComparison }, localization),
        [log, range, today, includeNotes, includeComparison, localization]
    );
    return { range, title, model, setRange, setTitle };
}
