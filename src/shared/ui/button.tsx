import type { LucideIcon } from 'lucide-react-native';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useTheme } from '../theme/theme-provider';
import { Icon } from './icon';
import { SpringTouchable } from './spring-touchable';
import { Text, type TextVariant } from './text';

const VARIANTS = {
    primary: { className: 'border-ink bg-ink', color: 'page' },
    outline: { className: 'border-faint bg-transparent', color: 'ink' },
    danger: { className: 'border-danger bg-danger', color: 'page' },
    link: { className: 'border-transparent bg-transparent', color: 'link' },
    dangerLink: { className: 'border-transparent bg-transparent', color: 'danger' },
} satisfies Record<string, { className: string; color: TextVariant }>;
const DISABLED_VARIANT = { className: 'border-well bg-well', color: 'muted' } as const;
const SIZE_CLASSES = { medium: 'min-h-11', large: 'min-h-[54px]' };

interface ButtonProps {
    label: string;
    onPress: () => void;
    variant?: keyof typeof VARIANTS;
    size?: keyof typeof SIZE_CLASSES;
    icon?: LucideIcon;
    isDisabled?: boolean;
    isBusy?: boolean;
    testID?: string;
}

export function Button({
    label,
    onPress,
    variant = 'primary',
    size = 'large',
    icon,
    isDisabled = false,
    isBusy = false,
    testID,
}: ButtonProps): ReactNode {
    const { palette } = useTheme();
    const { className, color } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
    return (
        <SpringTouchable
            label={label}
            testID={testID}
            disabled={isDisabled || isBusy}
            aria-busy={isBusy}
            onPress={onPress}
            className={twMerge(
                'flex-row items-center justify-center gap-2 rounded-full border px-3 py-2',
                SIZE_CLASSES[size],
                className
            )}
        >
            {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
            {icon && !isBusy && <Icon icon={icon} color={color} />}
            <Text
                variant={color}
                size={size === 'large' ? 'lg' : 'base'}
                weight="semibold"
                align="center"
                className="shrink"
            >
                {label}
            </Text>
        </SpringTouchable>
    );
}

/** Places buttons side by side, or stacks them if their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
    return (
        <View className="flex-row flex-wrap gap-3">
            {Children.map(children, button => (
                <View className="min-w-[47%] max-w-full grow">{button}</View>
            ))}
        </View>
    );
}
