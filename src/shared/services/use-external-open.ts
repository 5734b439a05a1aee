import { useEffect, useEffectEvent } from 'react';
import { useServices } from './services-context';

/** Calls `onOpen` when the running app is opened by the widget, a reminder or any other link. */
export function useExternalOpen(onOpen: () => void): void {
    const { lifecycle, reminders } = useServices();
    const handleOpen = useEffectEvent(onOpen);
    useEffect(() => lifecycle.subscribeToLinks(() => handleOpen()), [lifecycle]);
    useEffect(() => reminders.subscribeToTaps(() => handleOpen()), [reminders]);
}
