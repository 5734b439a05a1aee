import { createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

const InertContext = createContext(false);

/** Native views have no `inert` attribute, so each control leaves the keyboard focus order by itself. */
export function useIsInert(): boolean {
    return useContext(InertContext);
}

interface InertViewProps extends PropsWithChildren {
    isInert: boolean;
    className?: string;
}

/** Keeps `children` mounted while excluding them from touch, focus and screen readers. */
export function InertView({ isInert, className, children }: InertViewProps): ReactNode {
    const isParentInert = useIsInert();
    return (
        <View
            className={twMerge('flex-1', className)}
            collapsable={false}
            inert={isInert}
            aria-hidden={isInert}
            style={{ pointerEvents: isInert ? 'none' : 'auto' }}
        >
            <InertContext value={isInert || isParentInert}>{children}</InertContext>
        </View>
    );
}
