import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView, TextInput } from 'react-native';

interface KeyboardScroll {
    readonly inputRef: RefObject<TextInput | null>;
    readonly scrollViewProps: { ref: RefObject<ScrollView | null>; onLayout: (event: LayoutChangeEvent) => void };
    /** For the direct child of the scroll view that contains the input. */
    readonly onSectionLayout: (event: LayoutChangeEvent) => void;
}

/** While the input has focus, keeps the bottom of its section visible as the keyboard opens and the input grows. */
export function useKeyboardScroll(): KeyboardScroll {
    const inputRef = useRef<TextInput>(null);
    const scrollViewRef = useRef<ScrollView>(null);
    const viewportHeightRef = useRef(0);
    const sectionBottomRef = useRef(0);

    function revealSection(): void {
        const overflow = sectionBottomRef.current - viewportHeightRef.current;
        if (overflow > 0 && inputRef.current?.isFocused()) scrollViewRef.current?.scrollTo({ y: overflow });
    }

    function handleViewportLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        viewportHeightRef.current = layout.height;
        revealSection();
    }

    function handleSectionLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        sectionBottomRef.current = layout.y + layout.height;
        revealSection();
    }

    return {
        inputRef,
        scrollViewProps: { ref: scrollViewRef, onLayout: handleViewportLayout },
        onSectionLayout: handleSectionLayout,
    };
}
