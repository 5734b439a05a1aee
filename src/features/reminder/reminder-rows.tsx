import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSettings } from '@entities/settings/settings-slice';
import { useUpdateSettings } from '@entities/settings/use-update-settings';
import { ignoreError } from '@shared/lib/async';
import { useAsyncAction } from '@shared/lib/use-async-action';
import { useServices } from '@shared/services/services-context';
import { useForegroundEffect } from '@shared/services/use-foreground-effect';
import { LinkRow, SwitchRow } from '@shared/ui/row';
import { TimeRow } from '@shared/ui/time-row';
import { useAnnouncement } from '@shared/ui/use-announcement';

function PermissionRow(): ReactNode {
    const { t } = useTranslation();
    const { lifecycle } = useServices();
    useAnnouncement(t('reminder.denied'));
    return (
        <LinkRow
            icon={CircleAlert}
            label={t('reminder.openSettings')}
            description={t('reminder.denied')}
            onPress={() => lifecycle.openSystemSettings().catch(ignoreError)}
        />
    );
}

export function ReminderRows(): ReactNode {
    const { t } = useTranslation();
    const { reminders } = useServices();
    const { reminderEnabled, reminderTime } = useSelector(selectSettings);
    const updateSettings = useUpdateSettings();
    const [hasPermission, setHasPermission] = useState(true);
    const [wasDenied, setWasDenied] = useState(false);

    useForegroundEffect(
        useCallback(() => {
            reminders.hasPermission().then(setHasPermission, ignoreError);
        }, [reminders])
    );

    function applyPermission(isGranted: boolean): void {
        setHasPermission(isGranted);
        setWasDenied(!isGranted);
        if (isGranted) updateSettings({ reminderEnabled: true });
    }

    const [enableReminder] = useAsyncAction(
        async () => applyPermission(await reminders.requestPermission(t('reminder.setting'))),
        () => applyPermission(false)
    );

    return (
        <>
            <SwitchRow
                icon={Bell}
                label={t('reminder.setting')}
                isOn={reminderEnabled}
                onChange={isOn => (isOn ? enableReminder() : updateSettings({ reminderEnabled: false }))}
            />
            {reminderEnabled && (
                <TimeRow
                    label={t('reminder.time')}
                    value={reminderTime}
                    onChange={time => updateSettings({ reminderTime: time })}
                />
            )}
            {!hasPermission && (reminderEnabled || wasDenied) && <PermissionRow />}
        </>
    );
}
