import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { createStorageWith, readStoredEntries, suppressErrorLogs } from '@test/database-helpers';
import { buildEntry } from '@test/factories';
import { openDatabase } from '@entities/persistence/open-database';
import { updateSettings } from '@entities/settings/settings-slice';
import { App } from './app';

// These tests render the native component tree. They cover what the browser tests cannot reach.

jest.mock('./global.css', () => ({}));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@shared/theme/use-app-fonts', () => ({ useAppFonts: () => true }));
jest.mock('expo-localization', () => {
    const calendars = [{ timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: 2 }];
    const locales = [{ languageCode: 'en', regionCode: 'GB' }];
    return { getCalendars: () => calendars, useCalendars: () => calendars, useLocales: () => locales };
});
jest.mock('@features/about/about-content', () => ({
    AboutContent: () => {
        throw new Error('Injected render error');
    },
}));

suppressErrorLogs();

const OWNED = { status: 'verified', fullAccess: true, transactionId: 'token' };
const NOT_OWNED = { status: 'verified', fullAccess: false, transactionId: null };

async function renderApp({ settings = {}, purchase = {} } = {}) {
    const storage = await createStorageWith([buildEntry('2026-01-01', 5)]);
    await (await openDatabase(storage)).commitAction(updateSettings(settings));
    const resolveVoid = async () => {};
    const ignoreListener = () => () => {};
    const services = {
        storage,
        files: { removeTemporaryFiles: jest.fn(resolveVoid) },
        biometrics: { isEnrolled: async () => true, authenticateUser: async () => 'success' },
        screenPrivacy: { setProtectionEnabled: resolveVoid },
        purchase: {
            getState: async () => NOT_OWNED,
            getPrice: async () => null,
            subscribeToChanges: ignoreListener,
            ...purchase,
        },
        widget: { publishTimeline: resolveVoid },
        reminders: { cancelReminders: resolveVoid, hasPermission: async () => true, subscribeToTaps: ignoreListener },
        lifecycle: { subscribeToState: jest.fn(ignoreListener), subscribeToLinks: ignoreListener },
    };
    render(<App services={services} />);
    await screen.findAllByRole('heading', {}, { timeout: 30_000 });
    return services;
}

async function pressControl(role, name) {
    const control = await screen.findByRole(role, { name });
    await act(async () => fireEvent.press(control));
}

async function eraseAllData() {
    await pressControl('tab', 'Settings');
    await pressControl('button', 'Delete all data');
    fireEvent.changeText(screen.getByTestId('erase-input'), 'DELETE');
    await pressControl('button', 'Delete everything');
}

function createDeferred() {
    const deferred = {};
    deferred.promise = new Promise(resolve => (deferred.resolve = resolve));
    return deferred;
}

test('two presses before the next render save one entry', async () => {
    const { storage } = await renderApp();
    await pressControl('radio', '7');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
        fireEvent.press(saveButton);
        fireEvent.press(saveButton);
    });

    expect((await readStoredEntries(storage)).map(entry => entry.rating)).toEqual([5, 7]);
});

test('a save is announced to the screen reader', async () => {
    await renderApp();
    AccessibilityInfo.announceForAccessibility.mockClear();
    await pressControl('radio', '7');
    await pressControl('button', 'Save');
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Entry saved']]);
});

test('a locked app exposes only Unlock to the screen reader', async () => {
    const { lifecycle } = await renderApp({ settings: { lockEnabled: true } });
    await pressControl('button', 'Unlock');

    await act(async () => lifecycle.subscribeToState.mock.calls.forEach(([listener]) => listener('background')));

    expect(screen.getAllByRole(/button|radio|tab/).map(control => control.props.accessibilityLabel)).toEqual([
        'Unlock',
    ]);
});

test('Back on the Android lock screen leaves the app', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await renderApp({ settings: { lockEnabled: true } });

    const [, handleBack] = addListener.mock.lastCall;
    platform.restore();

    expect({ isConsumed: handleBack(), exitCount: exitApp.mock.calls.length }).toEqual({
        isConsumed: true,
        exitCount: 1,
    });
});

test('a render error leads back to Today and leaves storage unchanged', async () => {
    const { storage } = await renderApp();
    const valuesBefore = new Map(storage.values);
    await pressControl('tab', 'Settings');
    await pressControl('button', 'About');

    await pressControl('button', 'Go to Today');

    expect(screen.getByText('How do you feel?')).toBeOnTheScreen();
    expect(storage.values).toEqual(valuesBefore);
});

test('a slow "not owned" answer does not undo a later purchase', async () => {
    const query = createDeferred();
    await renderApp({ purchase: { getState: () => query.promise, buy: async () => OWNED } });
    await pressControl('tab', 'Settings');
    await pressControl('button', 'Buy');

    await act(async () => query.resolve(NOT_OWNED));

    expect(screen.getByText('Purchased. Everything is unlocked.')).toBeOnTheScreen();
});

test('a slow "owned" answer does not write to storage after Delete all', async () => {
    const query = createDeferred();
    const { storage } = await renderApp({ purchase: { getState: () => query.promise, buy: async () => OWNED } });
    await pressControl('tab', 'Settings');
    await pressControl('button', 'Buy');
    await eraseAllData();

    await act(async () => query.resolve(OWNED));

    expect(storage.values.size).toBe(0);
});

test('temporary files are removed at launch and again by Delete all', async () => {
    const { files } = await renderApp();
    await eraseAllData();
    expect(files.removeTemporaryFiles).toHaveBeenCalledTimes(2);
});
