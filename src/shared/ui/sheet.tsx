import BottomSheet, {
    BottomSheetScrollView,
    useBottomSheet,
    type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../lib/use-android-back';
import { useExternalOpen } from '../services/use-external-open';
import { getLastPressedRef, moveFocus } from './focus';
import { Heading } from './heading';
import { IconButton } from './icon-button';
import { SHEET_HOST_NAME, useSheetRegistry } from './sheet-host';

const ANIMATION_CONFIG = { duration: 200, easing: Easing.out(Easing.cubic) };
const TOP_MARGIN = 24;
const DOUBLE_TAP_MS = 400;

/** For a sheet's content. The returned function slides the sheet out and then calls its `onClose`. */
export function useCloseSheet(): () => void {
    const { forceClose } = useBottomSheet();
    return () => forceClose();
}

function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps): ReactNode {
    const closeSheet = useCloseSheet();
    const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
    return (
        <Animated.View style={[style, fadeStyle]}>
            <Pressable aria-hidden tabIndex={-1} accessible={false} className="flex-1 bg-scrim" onPress={closeSheet} />
        </Animated.View>
    );
}

function SheetBackground(): ReactNode {
    return <View className="absolute h-full w-full rounded-t-card bg-page" />;
}

/** Absorbs the second tap of a double tap, which could otherwise confirm a deletion. */
function DoubleTapGuard(): ReactNode {
    const [isActive, setIsActive] = useState(true);
    useEffect(() => {
        const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, []);
    return isActive && <View collapsable={false} className="absolute h-full w-full" />;
}

function SheetCloseButton(): ReactNode {
    const { t } = useTranslation();
    return <IconButton icon={X} label={t('common.close')} onPress={useCloseSheet()} />;
}

export interface SheetProps extends PropsWithChildren {
    title: string;
    /** Must unmount the sheet. */
    onClose: () => void;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
    const insets = useSafeAreaInsets();
    const registerSheet = useSheetRegistry();
    const titleRef = useRef<View>(null);
    useAndroidBack(onClose);
    useExternalOpen(onClose);

    useEffect(() => {
        Keyboard.dismiss();
        const openerRef = getLastPressedRef();
        const unregisterSheet = registerSheet();
        return () => {
            unregisterSheet();
            // The opener is inert until the next render.
            requestAnimationFrame(() => moveFocus(openerRef));
        };
    }, [registerSheet]);

    return (
        <Portal hostName={SHEET_HOST_NAME}>
            <BottomSheet
                enablePanDownToClose
                topInset={insets.top + TOP_MARGIN}
                animationConfigs={ANIMATION_CONFIG}
                backdropComponent={SheetBackdrop}
                backgroundComponent={SheetBackground}
                handleComponent={null}
                // By default the whole sheet is one screen reader element with an English label.
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                onChange={index => index === 0 && moveFocus(titleRef)}
                onClose={onClose}
            >
                <BottomSheetScrollView>
                    <View
                        role="dialog"
                        aria-modal
                        aria-label={title}
                        onAccessibilityEscape={onClose}
                        className="w-full max-w-content gap-3 self-center px-4 pt-3"
                        style={{ paddingBottom: insets.bottom + 16 }}
                    >
                        <View className="-me-2 flex-row items-center ps-8">
                            <View ref={titleRef} accessible tabIndex={-1} className="flex-1 web:outline-none">
                                <Heading align="center">{title}</Heading>
                            </View>
                            <SheetCloseButton />
                        </View>
                        {children}
                    </View>
                </BottomSheetScrollView>
            </BottomSheet>
            <DoubleTapGuard />
        </Portal>
    );
}
