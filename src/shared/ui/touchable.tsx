import { useRef, type ReactNode } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { setLastPressedRef } from './focus';
import { useIsInert } from './inert-view';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'children'> {
    /** The accessible name. */
    label: string;
    onPress: () => void;
    children?: ReactNode;
}

export function Touchable({ label, onPress, className, ...pressableProps }: TouchableProps): ReactNode {
    const viewRef = useRef<View>(null);
    const isInert = useIsInert();

    function handlePress(): void {
        setLastPressedRef(viewRef);
        onPress();
    }

    return (
        <Pressable
            ref={viewRef}
            role="button"
            aria-label={label}
            focusable={!isInert}
            className={twMerge('active:opacity-70', className)}
            onPress={handlePress}
            {...pressableProps}
        />
    );
}
