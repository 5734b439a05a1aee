import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { ignoreError } from '../lib/async';

export function playTapHaptic(): void {
    impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError);
}

export function playSuccessHaptic(): void {
    notificationAsync(NotificationFeedbackType.Success).catch(ignoreError);
}
