import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Caption } from './caption';
import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export const ROW_CLASS = 'min-h-[54px] flex-row items-center gap-3 border-t border-line py-2.5';

export function RowGroup({ children, ...viewProps }: ViewProps): ReactNode {
    return (
        <Card className="overflow-hidden py-0">
            {/* Clips the first row's divider. */}
            <View className="-mt-px" {...viewProps}>
                {children}
            </View>
        </Card>
    );
}

export function StaticRow({ children }: PropsWithChildren): ReactNode {
    return <View className={ROW_CLASS}>{children}</View>;
}

interface RowContentProps {
    label: string;
    icon?: LucideIcon;
    value?: string;
    description?: string;
    variant?: 'ink' | 'danger';
    /** Marks `value` as a choice that the user still has to make. */
    needsInput?: boolean;
}

function RowContent({
    label,
    icon,
    value,
    description,
    variant = 'ink',
    needsInput = false,
}: RowContentProps): ReactNode {
    return (
        <>
            {icon && <Icon icon={icon} color="muted" />}
            <View className="flex-1">
                <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                    <Text variant={variant} className="shrink">
                        {label}
                    </Text>
                    {value !== undefined && (
                        <Text
                            variant={needsInput ? 'link' : 'muted'}
                            weight={needsInput ? 'semibold' : 'regular'}
                            className="shrink"
                        >
                            {value}
                        </Text>
                    )}
                </View>
                {description !== undefined && <Caption>{description}</Caption>}
            </View>
        </>
    );
}

export interface LinkRowProps extends RowContentProps {
    onPress: () => void;
}

export function LinkRow({ onPress, ...contentProps }: LinkRowProps): ReactNode {
    const { label, value, description } = contentProps;
    return (
        <Touchable
            label={label}
            accessibilityValue={{ text: value }}
            accessibilityHint={description}
            onPress={onPress}
            className={ROW_CLASS}
        >
            <RowContent {...contentProps} />
            <Icon icon={ChevronRight} size={18} color="muted" isDirectional />
        </Touchable>
    );
}

interface SwitchRowProps extends Pick<RowContentProps, 'label' | 'icon' | 'description'> {
    isOn: boolean;
    onChange: (isOn: boolean) => void;
    isDisabled?: boolean;
}

/** The whole row is the switch, which makes one large target and one screen reader stop. */
export function SwitchRow({ isOn, onChange, isDisabled = false, ...contentProps }: SwitchRowProps): ReactNode {
    return (
        <Touchable
            role="switch"
            label={contentProps.label}
            accessibilityHint={contentProps.description}
            aria-checked={isOn}
            disabled={isDisabled}
            onPress={() => onChange(!isOn)}
            className={ROW_CLASS}
        >
            <RowContent {...contentProps} />
            <View
                className={twMerge(
                    'w-12 rounded-full p-[3px]',
                    isOn ? 'items-end bg-ink' : 'items-start bg-faint',
                    isDisabled && 'opacity-40'
                )}
            >
                <View className="h-[22px] w-[22px] rounded-full bg-page" />
            </View>
        </Touchable>
    );
}
