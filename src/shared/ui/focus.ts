import { AccessibilityInfo, Platform, type View } from 'react-native';
import type { RefObject } from 'react';

let lastPressedRef: RefObject<View | null> | null = null;

export function setLastPressedRef(viewRef: RefObject<View | null>): void {
    lastPressedRef = viewRef;
}

/** The control that a sheet returns the focus to. React Native has no API for the focused element. */
export function getLastPressedRef(): RefObject<View | null> | null {
    return lastPressedRef;
}

export function moveFocus(viewRef: RefObject<View | null> | null): void {
    const view = viewRef?.current;
    if (!view) return;
    if (Platform.OS === 'web') view.focus();
    else AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
