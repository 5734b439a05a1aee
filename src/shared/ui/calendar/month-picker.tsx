import { useState, type ReactNode } from 'react';
import { getYear, getYearRange, listMonths, type IsoMonth } from '../../dates/calendar';
import { useLocalization } from '../../i18n/localization-provider';
import { OptionGrid } from '../option-grid';
import { YearHeader } from './pager-header';

interface MonthPickerProps {
    selectedMonth: IsoMonth;
    maxMonth: IsoMonth;
    onSelect: (month: IsoMonth) => void;
}

export function MonthPicker({ selectedMonth, maxMonth, onSelect }: MonthPickerProps): ReactNode {
    const { t, formatMonth } = useLocalization();
    const [year, setYear] = useState(getYear(selectedMonth));
    return (
        <>
            <YearHeader year={year} maxYear={getYear(maxMonth)} onChange={setYear} />
            <OptionGrid
                label={t('calendar.chooseMonth')}
                values={listMonths(getYearRange(year))}
                selectedValue={selectedMonth}
                columnCount={3}
                getLabel={month => formatMonth(month, 'monthShort')}
                isDisabled={month => month > maxMonth}
                onSelect={onSelect}
            />
        </>
    );
}
