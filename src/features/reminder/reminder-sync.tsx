import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import type { RootState } from '@entities/persistence/root-state';
import { selectSettings } from '@entities/settings/settings-slice';
import { getDaySummaries } from '@entities/statistics/day-summary';
import { APP_NAME } from '@shared/app-identity';
import { addDays } from '@shared/dates/calendar';
import { readClock } from '@shared/dates/clock';
import { useToday } from '@shared/dates/today-provider';
import { ignoreError } from '@shared/lib/async';
import { useServices } from '@shared/services/services-context';
import { useForegroundEffect } from '@shared/services/use-foreground-effect';
import { listReminderTimes } from './reminder-schedule';

/** Rescheduling on each foreground extends the schedule and applies a new time zone. */
export function ReminderSync(): null {
    const { t } = useTranslation();
    const { reminders } = useServices();
    const today = useToday();
    const { reminderEnabled, reminderTime } = useSelector(selectSettings);
    const checkedInDates = useSelector(
        ({ log }: RootState) => getDaySummaries(log, { start: today, end: addDays(today, 1) }).map(day => day.date),
        shallowEqual
    );

    useForegroundEffect(
        useCallback(() => {
            if (!reminderEnabled) {
                reminders.cancelReminders().catch(ignoreError);
                return;
            }
            const content = { title: APP_NAME, body: t('reminder.body'), channelName: t('reminder.setting') };
            reminders
                .scheduleReminders(listReminderTimes(reminderTime, checkedInDates, readClock()), content)
                .catch(ignoreError);
        }, [reminders, reminderEnabled, reminderTime, checkedInDates, t])
    );
    return null;
}
