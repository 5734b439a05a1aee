import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Caption } from './caption';
import { IconButton } from './icon-button';
import { Text } from './text';

interface ScreenProps extends PropsWithChildren {
    title: string;
    subtitle?: string;
    onBack?: () => void;
    startAction?: ReactNode;
    endAction?: ReactNode;
    /** Stays visible below the content and above the keyboard. */
    footer?: ReactNode;
    /** The tab bar already covers the bottom inset. */
    hasTabBar?: boolean;
}

export function Screen({
    title,
    subtitle,
    onBack,
    startAction,
    endAction,
    footer,
    hasTabBar = false,
    children,
}: ScreenProps): ReactNode {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const insetStyle = {
        paddingTop: insets.top,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
        paddingHorizontal: Math.max(insets.left, insets.right),
    };

    return (
        <View className="flex-1 bg-page" style={insetStyle}>
            {/* Android draws edge to edge and does not resize the window, so it needs padding like iOS. */}
            <KeyboardAvoidingView behavior="padding" className="w-full max-w-content flex-1 self-center">
                <View className="min-h-16 flex-row items-center px-2 py-2">
                    <View className="w-11">
                        {onBack ? (
                            <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} isDirectional />
                        ) : (
                            startAction
                        )}
                    </View>
                    <View className="flex-1">
                        <Text role="heading" aria-level={1} size="xl" weight="semibold" align="center" isCompact>
                            {title}
                        </Text>
                        {subtitle !== undefined && (
                            <Caption align="center" isCompact>
                                {subtitle}
                            </Caption>
                        )}
                    </View>
                    <View className="w-11">{endAction}</View>
                </View>
                <View className="flex-1">{children}</View>
                {footer !== undefined && <View className="gap-2 px-4 py-3">{footer}</View>}
            </KeyboardAvoidingView>
        </View>
    );
}

export function ScreenScrollView(scrollViewProps: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3 px-4 pb-4"
            {...scrollViewProps}
        />
    );
}
