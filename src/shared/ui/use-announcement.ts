import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsInert } from './inert-view';

/** Has the screen reader speak `message`, but not from behind the lock screen or a sheet. */
export function useAnnouncement(message: string): void {
    const isInert = useIsInert();
    useEffect(() => {
        if (!isInert) AccessibilityInfo.announceForAccessibility(message);
    }, [message, isInert]);
}
