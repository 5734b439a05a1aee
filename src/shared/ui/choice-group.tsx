import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
    segmented: { group: 'rounded-card bg-card px-[3px]', option: 'grow', pill: 'bg-card px-1' },
    chips: { group: 'gap-x-1.5', option: 'grow-0', pill: 'bg-well px-3' },
};

export interface Option<Value> {
    readonly value: Value;
    readonly label: string;
    readonly description?: string;
}

interface ChoiceGroupProps<Value> {
    label: string;
    options: readonly Option<Value>[];
    selectedValue: NoInfer<Value> | null;
    onSelect: (value: NoInfer<Value>) => void;
    variant?: keyof typeof VARIANTS;
}

/** A single choice among a few short options. They wrap when they do not fit. */
export function ChoiceGroup<Value extends string>({
    label,
    options,
    selectedValue,
    onSelect,
    variant = 'segmented',
}: ChoiceGroupProps<Value>): ReactNode {
    const classNames = VARIANTS[variant];
    return (
        <View role="radiogroup" aria-label={label} className={twMerge('flex-row flex-wrap', classNames.group)}>
            {options.map(option => {
                const isSelected = option.value === selectedValue;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        label={option.label}
                        aria-checked={isSelected}
                        onPress={() => onSelect(option.value)}
                        className={twMerge('min-w-11 max-w-full justify-center py-[3px]', classNames.option)}
                    >
                        <View
                            className={twMerge(
                                'min-h-[38px] justify-center rounded-full py-1',
                                classNames.pill,
                                isSelected && 'bg-ink'
                            )}
                        >
                            <Text variant={isSelected ? 'page' : 'ink'} size="sm" weight="semibold" align="center">
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}
