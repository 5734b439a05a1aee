import { addDays, type IsoDate } from '@shared/dates/calendar';
import { getEpochMs } from '@shared/dates/time-zone';
import type { Localization } from '@shared/i18n/localization';
import { listIntegers } from '@shared/lib/collections';
import type { WidgetFrame } from '@shared/services/types';
import { getRatingColors, PALETTES } from '@shared/theme/colors';
import type { WidgetSnapshot } from './widget-snapshot';

const DATED_FRAME_COUNT = 14;

function formatStatus(isCheckedIn: boolean, average: number | null, { t, formatShortAverage }: Localization): string {
    if (!isCheckedIn) return t('widget.notCheckedIn');
    return average === null
        ? t('widget.checkedIn')
        : t('widget.checkedInWithAverage', { average: formatShortAverage(average) });
}

/** One frame per coming day and a last one without a date, so that the widget turns over while the app is closed. */
export function buildWidgetTimeline(
    snapshot: WidgetSnapshot,
    timeZone: string,
    localization: Localization
): WidgetFrame[] {
    function createFrame(date: IsoDate, hasDateLabel: boolean): WidgetFrame {
        const isCheckedIn = snapshot.checkedIn && date === snapshot.date;
        const average = isCheckedIn ? snapshot.dayAverage : null;
        return {
            date,
            startsAtMs: getEpochMs(date, '00:00', timeZone),
            dateLabel: hasDateLabel ? localization.formatDate(date, 'weekdayDayMonth') : localization.t('tabs.today'),
            statusLabel: formatStatus(isCheckedIn, average, localization),
            indicatorColor: average === null ? PALETTES.light.faint : getRatingColors(average).fill,
            isCheckedIn,
        };
    }

    return listIntegers(DATED_FRAME_COUNT + 1).map(index =>
        createFrame(addDays(snapshot.date, index), index < DATED_FRAME_COUNT)
    );
}
