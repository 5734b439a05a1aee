import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { MonthView, type MonthSelection } from '@widgets/history/month-view';
import { YearView } from '@widgets/history/year-view';
import { listLoggedMonths } from '@entities/entry/log';
import { selectLog } from '@entities/entry/log-slice';
import { addDays, getIsoMonth, getMonthRange, getYear, type IsoDate } from '@shared/dates/calendar';
import { useToday } from '@shared/dates/today-provider';
import { Button } from '@shared/ui/button';
import { ChoiceGroup } from '@shared/ui/choice-group';
import { IconButton } from '@shared/ui/icon-button';
import { MessageCard } from '@shared/ui/message-card';
import { Screen, ScreenScrollView } from '@shared/ui/screen';
import type { TabScreenProps } from '../navigation/routes';
import { useEntryNavigation } from '../navigation/use-entry-navigation';

const VIEWS = ['month', 'year'] as const;

/** The selected day, or else the latest past day of the visible month. */
function getNewEntryDate({ month, date }: MonthSelection, today: IsoDate): IsoDate {
    if (date !== null && date <= today) return date;
    return month < getIsoMonth(today) ? getMonthRange(month).end : addDays(today, -1);
}

export function HistoryScreen({ navigation, route }: TabScreenProps<'History'>): ReactNode {
    const { t } = useTranslation();
    const today = useToday();
    const { openEntry, openNewEntry } = useEntryNavigation();
    const lastLoggedMonth = listLoggedMonths(useSelector(selectLog)).at(-1);
    const currentMonth = getIsoMonth(today);
    const { view = 'month', selection = { month: currentMonth, date: null } } = route.params ?? {};

    function showSelection(nextSelection: MonthSelection): void {
        navigation.setParams({ view: 'month', selection: nextSelection });
    }

    function renderContent(): ReactNode {
        if (lastLoggedMonth === undefined) {
            return (
                <ScreenScrollView>
                    <MessageCard icon={CalendarDays} title={t('history.empty')}>
                        <Button label={t('common.goToToday')} onPress={() => navigation.navigate('Today')} />
                    </MessageCard>
                </ScreenScrollView>
            );
        }
        const maxMonth = lastLoggedMonth > currentMonth ? lastLoggedMonth : currentMonth;
        return (
            <>
                <View className="px-4 pb-3">
                    <ChoiceGroup
                        label={t('period.label')}
                        options={VIEWS.map(value => ({ value, label: t(`history.views.${value}`) }))}
                        selectedValue={view}
                        onSelect={value => navigation.setParams({ view: value })}
                    />
                </View>
                {view === 'month' ? (
                    <MonthView
                        selection={selection}
                        maxMonth={maxMonth}
                        onSelect={showSelection}
                        onOpenEntry={openEntry}
                        onAddEntry={openNewEntry}
                    />
                ) : (
                    <YearView
                        initialYear={getYear(selection.month)}
                        maxMonth={maxMonth}
                        onOpenMonth={month => showSelection({ month, date: null })}
                    />
                )}
            </>
        );
    }

    return (
        <Screen
            title={t('tabs.history')}
            startAction={
                lastLoggedMonth !== undefined && (
                    <IconButton icon={Search} label={t('search.title')} onPress={() => navigation.navigate('Search')} />
                )
            }
            endAction={
                <IconButton
                    icon={Plus}
                    label={t('history.addEntry')}
                    onPress={() => openNewEntry(getNewEntryDate(selection, today))}
                />
            }
            hasTabBar
        >
            {renderContent()}
        </Screen>
    );
}
