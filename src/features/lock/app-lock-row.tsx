import ScanFace from 'lucide-react-native/icons/scan-face';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSettings } from '@entities/settings/settings-slice';
import { useUpdateSettings } from '@entities/settings/use-update-settings';
import { ignoreError } from '@shared/lib/async';
import { useAsyncAction } from '@shared/lib/use-async-action';
import { useServices } from '@shared/services/services-context';
import { useForegroundEffect } from '@shared/services/use-foreground-effect';
import { SwitchRow } from '@shared/ui/row';
import { useToast } from '@shared/ui/toast';
import { useAuthentication } from './lock-gate';

export function AppLockRow(): ReactNode {
    const { t } = useTranslation();
    const { biometrics } = useServices();
    const { lockEnabled } = useSelector(selectSettings);
    const updateSettings = useUpdateSettings();
    const authenticateUser = useAuthentication();
    const showToast = useToast();
    const [isEnrolled, setIsEnrolled] = useState(true);

    useForegroundEffect(
        useCallback(() => {
            biometrics.isEnrolled().then(setIsEnrolled, ignoreError);
        }, [biometrics])
    );

    function showFailure(): void {
        showToast(t('lock.failed'), 'error');
    }

    const [setLockEnabled] = useAsyncAction(async (isEnabled: boolean) => {
        const result = await authenticateUser();
        if (result === 'success' || (result === 'noPasscode' && !isEnabled)) updateSettings({ lockEnabled: isEnabled });
        else if (result !== 'cancelled') showFailure();
    }, showFailure);

    // Disabling stays possible with the passcode after biometrics are removed.
    const isUnavailable = !isEnrolled && !lockEnabled;
    return (
        <SwitchRow
            icon={ScanFace}
            label={t('lock.setting')}
            description={isUnavailable ? t('lock.notEnrolled') : undefined}
            isOn={lockEnabled}
            isDisabled={isUnavailable}
            onChange={setLockEnabled}
        />
    );
}
