import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createRequiredContext } from '../lib/required-context';
import { FadeInView } from './fade-in-view';
import { playSuccessHaptic } from './haptics';
import { Icon } from './icon';
import { useIsInert } from './inert-view';
import { Text } from './text';

const VARIANTS = {
    success: { icon: Check, durationMs: 3000 },
    info: { icon: Info, durationMs: 6000 },
    error: { icon: CircleAlert, durationMs: 8000 },
};

type ToastVariant = keyof typeof VARIANTS;
type ShowToast = (message: string, variant: ToastVariant, testID?: string) => void;

interface Toast {
    readonly message: string;
    readonly variant: ToastVariant;
    readonly testID?: string;
}

const [ToastContext, useToast] = createRequiredContext<ShowToast>('ToastProvider');
export { useToast };

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
    const insets = useSafeAreaInsets();
    const isInert = useIsInert();
    const [toast, setToast] = useState<Toast | null>(null);
    const showToast = useCallback<ShowToast>((message, variant, testID) => {
        if (variant === 'success') playSuccessHaptic();
        setToast({ message, variant, testID });
    }, []);

    useEffect(() => {
        // Behind the lock screen a toast is neither announced nor timed out.
        if (toast === null || isInert) return undefined;
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(() => setToast(null), VARIANTS[toast.variant].durationMs);
        return () => clearTimeout(timer);
    }, [toast, isInert]);

    return (
        <ToastContext value={showToast}>
            {children}
            {/* At the top, where the keyboard cannot cover it. */}
            <View
                role="status"
                className="absolute w-full items-center px-4"
                style={{ top: insets.top + 8, pointerEvents: 'none' }}
            >
                {toast && (
                    <FadeInView>
                        <View
                            testID={toast.testID}
                            className="min-h-12 max-w-full flex-row items-center gap-2 rounded-card bg-ink px-5 py-3"
                        >
                            <Icon icon={VARIANTS[toast.variant].icon} color="page" />
                            <Text variant="page" weight="semibold" className="shrink">
                                {toast.message}
                            </Text>
                        </View>
                    </FadeInView>
                )}
            </View>
        </ToastContext>
    );
}
