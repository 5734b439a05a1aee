import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text } from './text';
import { Touchable } from './touchable';

interface OptionGridProps<Value> {
    label: string;
    values: readonly Value[];
    selectedValue: Value;
    columnCount: number;
    getLabel: (value: Value) => string;
    onSelect: (value: Value) => void;
    isDisabled?: (value: Value) => boolean;
}

export function OptionGrid<Value extends string | number>({
    label,
    values,
    selectedValue,
    columnCount,
    getLabel,
    onSelect,
    isDisabled,
}: OptionGridProps<Value>): ReactNode {
    return (
        <View role="radiogroup" aria-label={label} className="flex-row flex-wrap justify-center">
            {values.map(value => (
                <Touchable
                    key={value}
                    role="radio"
                    label={getLabel(value)}
                    aria-checked={value === selectedValue}
                    disabled={isDisabled?.(value)}
                    onPress={() => onSelect(value)}
                    className={twMerge('h-11 p-0.5', isDisabled?.(value) && 'opacity-40')}
                    // Rounded down so that rounding errors cannot wrap the last column.
                    style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}
                >
                    <View
                        className={twMerge(
                            'flex-1 justify-center rounded-lg',
                            value === selectedValue ? 'bg-ink' : 'bg-page'
                        )}
                    >
                        <Text
                            variant={value === selectedValue ? 'page' : 'ink'}
                            size="sm"
                            weight="semibold"
                            align="center"
                            isCompact
                        >
                            {getLabel(value)}
                        </Text>
                    </View>
                </Touchable>
            ))}
        </View>
    );
}
