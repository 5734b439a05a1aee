import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { FirstRunCard } from '@widgets/today/first-run-card';
import { TodayEntries } from '@widgets/today/today-entries';
import { WeekStrip } from '@widgets/today/week-strip';
import { CheckInCard } from '@features/check-in/check-in-card';
import { useFilePicker } from '@features/import/ui/use-file-picker';
import { selectIsLogEmpty } from '@entities/entry/log-slice';
import { getIsoMonth, type IsoDate } from '@shared/dates/calendar';
import { useToday } from '@shared/dates/today-provider';
import { useLocalization } from '@shared/i18n/localization-provider';
import { Screen, ScreenScrollView } from '@shared/ui/screen';
import { useKeyboardScroll } from '@shared/ui/use-keyboard-scroll';
import type { TabScreenProps } from '../navigation/routes';
import { useEntryNavigation } from '../navigation/use-entry-navigation';

export function TodayScreen({ navigation }: TabScreenProps<'Today'>): ReactNode {
    const { t, formatDate } = useLocalization();
    const today = useToday();
    const isLogEmpty = useSelector(selectIsLogEmpty);
    const { openEntry, openNewEntry } = useEntryNavigation();
    const { inputRef, scrollViewProps, onSectionLayout } = useKeyboardScroll();
    const pickFile = useFilePicker(file => navigation.navigate('ImportPreview', { file }));

    function openDay(date: IsoDate): void {
        navigation.navigate('History', { view: 'month', selection: { month: getIsoMonth(date), date } });
    }

    return (
        <Screen title={t('tabs.today')} subtitle={formatDate(today, 'weekdayDayMonth')} hasTabBar>
            <ScreenScrollView {...scrollViewProps}>
                <WeekStrip onOpenDay={openDay} onAddEntry={openNewEntry} />
                <View onLayout={onSectionLayout}>
                    <CheckInCard noteInputRef={inputRef} />
                </View>
                <TodayEntries onOpenEntry={openEntry} onOpenDay={openDay} />
                {isLogEmpty && <FirstRunCard onImport={pickFile} />}
            </ScreenScrollView>
        </Screen>
    );
}
