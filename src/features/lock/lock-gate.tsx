import { useCallback, useEffect, useReducer, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSettings } from '@entities/settings/settings-slice';
import { ignoreError } from '@shared/lib/async';
import { createRequiredContext } from '@shared/lib/required-context';
import { useServices } from '@shared/services/services-context';
import type { AuthenticationResult } from '@shared/services/types';
import { InertView } from '@shared/ui/inert-view';
import { LockScreen, PrivacyCover } from './lock-screen';
import { createLockState, reduceLockState } from './lock-state';

const [AuthenticationContext, useAuthentication] =
    createRequiredContext<() => Promise<AuthenticationResult>>('LockGate');
export { useAuthentication };

/** Once unlocked, `children` stay mounted under the lock, so that drafts and picked files survive it. */
export function LockGate({ children }: PropsWithChildren): ReactNode {
    const { t } = useTranslation();
    const { biometrics, lifecycle, screenPrivacy } = useServices();
    const { lockEnabled } = useSelector(selectSettings);
    const [state, dispatchEvent] = useReducer(reduceLockState, lockEnabled, createLockState);
    const isLocked = lockEnabled && !state.isUnlocked;
    const isHidden = isLocked || (lockEnabled && state.lifecycleState !== 'active');

    useEffect(
        () =>
            lifecycle.subscribeToState(lifecycleState =>
                dispatchEvent({ type: 'lifecycleChanged', lifecycleState, epochMs: Date.now() })
            ),
        [lifecycle]
    );

    // The system can take its app switcher snapshot before React draws the cover.
    useEffect(() => {
        if (!lockEnabled) return undefined;
        screenPrivacy.setProtectionEnabled(true).catch(ignoreError);
        // Also on unmount: expo-screen-capture would otherwise skip a recreated Android activity as already protected.
        return () => void screenPrivacy.setProtectionEnabled(false).catch(ignoreError);
    }, [screenPrivacy, lockEnabled]);

    const unlockApp = useCallback(() => dispatchEvent({ type: 'authenticated', epochMs: Date.now() }), []);

    const authenticateUser = useCallback(async () => {
        const result = await biometrics.authenticateUser({ prompt: t('lock.prompt'), cancel: t('common.cancel') });
        if (result === 'success') unlockApp();
        return result;
    }, [biometrics, t, unlockApp]);

    return (
        <AuthenticationContext value={authenticateUser}>
            <InertView isInert={isHidden} className={isHidden ? 'opacity-0 web:invisible' : 'opacity-100'}>
                {(state.hasBeenUnlocked || !lockEnabled) && children}
            </InertView>
            {isLocked && <LockScreen onAuthenticate={authenticateUser} onOpenWithoutPasscode={unlockApp} />}
            {isHidden && !isLocked && <PrivacyCover />}
        </AuthenticationContext>
    );
}
