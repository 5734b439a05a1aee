import {
    addNotificationResponseReceivedListener,
    AndroidImportance,
    cancelAllScheduledNotificationsAsync,
    dismissAllNotificationsAsync,
    getPermissionsAsync,
    requestPermissionsAsync,
    SchedulableTriggerInputTypes,
    scheduleNotificationAsync,
    setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { createTaskQueue } from '../../lib/async';
import type { ReminderService } from '../types';

const CHANNEL_ID = 'daily-reminder';

// Overlapping reschedules would interleave and leave duplicate notifications.
const enqueueTask = createTaskQueue();

async function createChannel(name: string): Promise<void> {
    if (Platform.OS === 'android') {
        await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.DEFAULT });
    }
}

async function removeNotifications(): Promise<void> {
    await cancelAllScheduledNotificationsAsync();
    await dismissAllNotificationsAsync();
}

export const reminderService: ReminderService = {
    async hasPermission() {
        return (await getPermissionsAsync()).granted;
    },
    async requestPermission(channelName) {
        // Android 13 shows the permission dialog only once a channel exists.
        await createChannel(channelName);
        return (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted;
    },
    scheduleReminders(epochTimesMs, { title, body, channelName }) {
        return enqueueTask(async () => {
            await createChannel(channelName);
            await removeNotifications();
            // In parallel, so that all requests are issued even if the app is suspended right after a check-in.
            await Promise.allSettled(
                epochTimesMs.map(date =>
                    scheduleNotificationAsync({
                        content: { title, body, sound: true },
                        trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
                    })
                )
            );
        });
    },
    cancelReminders: () => enqueueTask(removeNotifications),
    subscribeToTaps(listener) {
        const subscription = addNotificationResponseReceivedListener(() => listener());
        return () => subscription.remove();
    },
};
