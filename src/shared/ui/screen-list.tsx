import type { ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/** The virtualized counterpart of ScreenScrollView. Not FlashList, which renders every row while it has no size. */
export function ScreenList<Item>(listProps: FlatListProps<Item>): ReactNode {
    return (
        <FlatList
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="px-4 pb-4"
            initialNumToRender={8}
            windowSize={5}
            // On Android, clipping detaches a focused text field in the header.
            removeClippedSubviews={false}
            {...listProps}
        />
    );
}
