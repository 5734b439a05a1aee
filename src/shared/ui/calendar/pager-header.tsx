import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addMonths, getIsoMonth, getYear, MIN_DATE, type IsoMonth } from '../../dates/calendar';
import { useLocalization } from '../../i18n/localization-provider';
import { Heading } from '../heading';
import { Icon } from '../icon';
import { IconButton } from '../icon-button';
import { Text } from '../text';
import { Touchable } from '../touchable';

interface PagerHeaderProps {
    unit: 'month' | 'year';
    hasPrevious: boolean;
    hasNext: boolean;
    onStep: (step: 1 | -1) => void;
    children: ReactNode;
}

function PagerHeader({ unit, hasPrevious, hasNext, onStep, children }: PagerHeaderProps): ReactNode {
    const { t } = useTranslation();
    return (
        <View className="flex-row items-center">
            <IconButton
                icon={ChevronLeft}
                label={t(`calendar.previous.${unit}`)}
                isDisabled={!hasPrevious}
                onPress={() => onStep(-1)}
                isDirectional
            />
            <View className="flex-1">{children}</View>
            <IconButton
                icon={ChevronRight}
                label={t(`calendar.next.${unit}`)}
                isDisabled={!hasNext}
                onPress={() => onStep(1)}
                isDirectional
            />
        </View>
    );
}

interface YearHeaderProps {
    year: number;
    maxYear: number;
    onChange: (year: number) => void;
}

export function YearHeader({ year, maxYear, onChange }: YearHeaderProps): ReactNode {
    const { formatMonth } = useLocalization();
    return (
        <PagerHeader
            unit="year"
            hasPrevious={year > getYear(MIN_DATE)}
            hasNext={year < maxYear}
            onStep={step => onChange(year + step)}
        >
            <Heading align="center">{formatMonth(`${year}-01`, 'year')}</Heading>
        </PagerHeader>
    );
}

interface MonthHeaderProps {
    month: IsoMonth;
    maxMonth: IsoMonth;
    onChange: (month: IsoMonth) => void;
    onPressTitle: () => void;
}

export function MonthHeader({ month, maxMonth, onChange, onPressTitle }: MonthHeaderProps): ReactNode {
    const { t, formatMonth } = useLocalization();
    const title = formatMonth(month, 'monthYear');
    return (
        <PagerHeader
            unit="month"
            hasPrevious={month > getIsoMonth(MIN_DATE)}
            hasNext={month < maxMonth}
            onStep={step => onChange(addMonths(month, step))}
        >
            <Touchable
                label={title}
                accessibilityHint={t('calendar.chooseMonth')}
                onPress={onPressTitle}
                className="min-h-11 flex-row items-center justify-center gap-1"
            >
                <Text size="lg" weight="bold" align="center" isCompact className="shrink">
                    {title}
                </Text>
                <Icon icon={ChevronDown} size={16} color="muted" />
            </Touchable>
        </PagerHeader>
    );
}
