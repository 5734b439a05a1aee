import type { ReactNode } from 'react';
import { View } from 'react-native';

const RING_OFFSET = 3;

/** Outlines its parent, whose corners have `parentRadius`. */
export function SelectionRing({ parentRadius }: { parentRadius: number }): ReactNode {
    return (
        <View
            className="absolute border-2 border-ink"
            style={{ inset: -RING_OFFSET, borderRadius: parentRadius + RING_OFFSET, pointerEvents: 'none' }}
        />
    );
}
