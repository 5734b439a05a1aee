import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption } from './caption';
import type { Option } from './choice-group';
import { Icon } from './icon';
import { ROW_CLASS, RowGroup } from './row';
import { useCloseSheet } from './sheet';
import { SheetRow, type SheetRowProps } from './sheet-row';
import { Text } from './text';
import { Touchable } from './touchable';

interface OptionListProps<Value> {
    label: string;
    options: readonly Option<Value>[];
    /** A value that matches no option shows the row as still to be chosen. */
    selectedValue: Value | undefined;
    onSelect: (value: NoInfer<Value>) => void;
}

function OptionList<Value>({ label, options, selectedValue, onSelect }: OptionListProps<Value>): ReactNode {
    const closeSheet = useCloseSheet();

    function selectOption(value: Value): void {
        onSelect(value);
        closeSheet();
    }

    return (
        <RowGroup role="radiogroup" aria-label={label}>
            {options.map(option => (
                <Touchable
                    key={String(option.value)}
                    role="radio"
                    label={option.label}
                    accessibilityHint={option.description}
                    aria-checked={option.value === selectedValue}
                    onPress={() => selectOption(option.value)}
                    className={ROW_CLASS}
                >
                    <View className="flex-1">
                        <Text weight={option.value === selectedValue ? 'bold' : 'regular'}>{option.label}</Text>
                        {Boolean(option.description) && <Caption>{option.description}</Caption>}
                    </View>
                    {option.value === selectedValue && <Icon icon={Check} />}
                </Touchable>
            ))}
        </RowGroup>
    );
}

type SelectRowProps<Value> = OptionListProps<Value> & Pick<SheetRowProps, 'icon' | 'description'>;

export function SelectRow<Value>({ icon, description, ...listProps }: SelectRowProps<Value>): ReactNode {
    const { t } = useTranslation();
    const selectedOption = listProps.options.find(option => option.value === listProps.selectedValue);
    return (
        <SheetRow
            icon={icon}
            label={listProps.label}
            description={description}
            value={selectedOption?.label ?? t('common.choose')}
            needsInput={!selectedOption}
        >
            <OptionList {...listProps} />
        </SheetRow>
    );
}
