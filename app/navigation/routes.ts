import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MonthSelection } from '@widgets/history/month-view';
import type { EditorTarget } from '@features/check-in/use-entry-editor';
import type { Period } from '@entities/statistics/period';
import type { DateRange } from '@shared/dates/calendar';
import type { PickedFile } from '@shared/services/types';

export type TabRoutes = {
    Today: undefined;
    History: { view?: 'month' | 'year'; selection?: MonthSelection } | undefined;
    Statistics: undefined;
    Settings: undefined;
};

export type StackRoutes = {
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    EditEntry: EditorTarget;
    Search: undefined;
    Patterns: { period: Period };
    Report: { range: DateRange };
    ImportPreview: { file: PickedFile };
    DeleteAll: undefined;
    About: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
    BottomTabScreenProps<TabRoutes, Name>,
    StackScreenProps<'Tabs'>
>;
