import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 16 };
// The default anchors the scroll position to an item, which moves the header whenever its height changes.
const NO_SCROLL_ANCHOR = { disabled: true };

/** The virtualized counterpart of ScreenScrollView. */
export function ScreenList<Item>(listProps: FlashListProps<Item>): ReactNode {
    return (
        <FlashList
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={CONTENT_STYLE}
            maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
            {...listProps}
        />
    );
}
