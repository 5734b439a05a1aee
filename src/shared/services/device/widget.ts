import { createWidget } from 'expo-widgets';
import { Platform } from 'react-native';
import { requireAndroidWidget } from '@modules/android-widget';
import { IOS_WIDGET_NAME, TODAY_URL } from '../../app-identity';
import { PALETTES } from '../../theme/colors';
import type { WidgetService } from '../types';
import { IosWidget } from './ios-widget';

// expo-widgets returns a no-op widget on Android.
const iosWidget = createWidget(IOS_WIDGET_NAME, IosWidget);

export const widgetService: WidgetService = {
    async publishTimeline(frames) {
        if (Platform.OS === 'android') {
            await requireAndroidWidget().publishTimeline(JSON.stringify(frames), TODAY_URL);
            return;
        }
        iosWidget.updateTimeline(
            frames.map(frame => ({
                date: new Date(frame.startsAtMs),
                props: { ...frame, url: TODAY_URL, palettes: PALETTES },
            }))
        );
    },
};
