import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { WallTime } from '../dates/calendar';
import { getMinuteOfDay, getWallTime } from '../dates/wall-time';
import { useLocalization } from '../i18n/localization-provider';
import { listIntegers } from '../lib/collections';
import { Button } from './button';
import { Caption } from './caption';
import { Card } from './card';
import { IconButton } from './icon-button';
import { OptionGrid } from './option-grid';
import { useCloseSheet } from './sheet';
import { SheetRow } from './sheet-row';
import { Text } from './text';

const HOURS = listIntegers(24);
const MINUTES = listIntegers(12).map(index => index * 5);

interface TimePickerProps {
    value: WallTime;
    onChange: (time: WallTime) => void;
}

function TimePicker({ value, onChange }: TimePickerProps): ReactNode {
    const { t, formatTime, formatHour, formatTwoDigits } = useLocalization();
    const closeSheet = useCloseSheet();
    const [time, setTime] = useState(value);
    const minuteOfDay = getMinuteOfDay(time);
    const hour = Math.floor(minuteOfDay / 60);
    const minute = minuteOfDay % 60;

    function confirmTime(): void {
        onChange(time);
        closeSheet();
    }

    return (
        <>
            <View className="flex-row items-center justify-center gap-4">
                <IconButton
                    icon={Minus}
                    label={t('timePicker.earlier')}
                    onPress={() => setTime(getWallTime(minuteOfDay - 1))}
                />
                <Text size="2xl" weight="bold" align="center" aria-live="polite" isCompact className="min-w-32">
                    {formatTime(time)}
                </Text>
                <IconButton
                    icon={Plus}
                    label={t('timePicker.later')}
                    onPress={() => setTime(getWallTime(minuteOfDay + 1))}
                />
            </View>
            <Card className="gap-1 p-2.5">
                <Caption className="px-1.5">{t('timePicker.hour')}</Caption>
                <OptionGrid
                    label={t('timePicker.hour')}
                    values={HOURS}
                    selectedValue={hour}
                    columnCount={6}
                    getLabel={formatHour}
                    onSelect={option => setTime(getWallTime(option * 60 + minute))}
                />
                <Caption className="px-1.5 pt-1">{t('fields.minute')}</Caption>
                <OptionGrid
                    label={t('fields.minute')}
                    values={MINUTES}
                    selectedValue={minute}
                    columnCount={6}
                    getLabel={formatTwoDigits}
                    onSelect={option => setTime(getWallTime(hour * 60 + option))}
                />
            </Card>
            <Button label={t('common.done')} onPress={confirmTime} />
        </>
    );
}

export function TimeRow({ label, ...pickerProps }: TimePickerProps & { label: string }): ReactNode {
    const { formatTime } = useLocalization();
    return (
        <SheetRow icon={Clock} label={label} value={formatTime(pickerProps.value)}>
            <TimePicker {...pickerProps} />
        </SheetRow>
    );
}
