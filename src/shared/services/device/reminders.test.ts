import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { reminderService } from './reminders';

let mockPendingRequests = [];

jest.mock('expo-notifications', () => ({
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    scheduleNotificationAsync: jest.fn(async request => mockPendingRequests.push(request)),
    cancelAllScheduledNotificationsAsync: async () => (mockPendingRequests = []),
    dismissAllNotificationsAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const CONTENT = { title: 'Tenmark', body: 'Body', channelName: 'Channel' };

function listPendingTimes() {
    return mockPendingRequests.map(request => request.trigger.date);
}

test('overlapping calls leave only the later schedule', async () => {
    await Promise.all([
        reminderService.scheduleReminders([1, 2], CONTENT),
        reminderService.scheduleReminders([3], CONTENT),
    ]);
    expect(listPendingTimes()).toEqual([3]);
});

test('cancelling also removes a schedule that was in flight', async () => {
    await Promise.all([reminderService.scheduleReminders([1], CONTENT), reminderService.cancelReminders()]);
    expect(listPendingTimes()).toEqual([]);
});

test('one rejected notification does not prevent the others', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Trigger date is in the past'));
    await reminderService.scheduleReminders([1, 2], CONTENT);
    expect(listPendingTimes()).toEqual([2]);
});

test('a denied permission resolves to false', async () => {
    expect(await reminderService.requestPermission('Channel')).toBe(false);
});

test('on Android the notification uses the channel that was created', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await reminderService.scheduleReminders([1], CONTENT);
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(mockPendingRequests[0].trigger.channelId, {
        name: 'Channel',
        importance: 5,
    });
});
