import { runInNewContext } from 'node:vm';
import { createWidget } from 'expo-widgets';
import { Platform } from 'react-native';
import { requireAndroidWidget } from '@modules/android-widget';
import { PALETTES } from '../../theme/colors';
import { widgetService } from './widget';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));
jest.mock('@modules/android-widget', () => ({ requireAndroidWidget: jest.fn() }));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

const FRAME = {
    date: '2026-11-26',
    startsAtMs: 1000,
    dateLabel: 'Thursday',
    statusLabel: 'Checked in',
    indicatorColor: '#65BF91',
    isCheckedIn: true,
};
const [, layoutSource] = createWidget.mock.calls[0];
const { updateTimeline } = createWidget.mock.results[0].value;

/** Evaluates the layout string as the widget extension does: with SwiftUI names as globals and no module scope. */
function renderLayout(props, environment) {
    const createElement = (type, elementProps) => ({ type, ...elementProps });
    const views = ['Image', 'Spacer', 'Text', 'VStack'].map(name => [name, name]);
    const modifiers = [
        'containerBackground',
        'font',
        'foregroundStyle',
        'frame',
        'minimumScaleFactor',
        'widgetURL',
    ].map(name => [name, value => ({ [name]: value })]);
    const globals = { _jsx: createElement, _jsxs: createElement, ...Object.fromEntries([...views, ...modifiers]) };
    return runInNewContext(`(${layoutSource})`, globals)(props, environment);
}

test('iOS receives one timeline entry per frame', async () => {
    await widgetService.publishTimeline([FRAME]);
    expect(updateTimeline).toHaveBeenLastCalledWith([{ date: new Date(1000), props: expect.objectContaining(FRAME) }]);
});

test.each(['light', 'dark'])('the iOS layout renders a frame in the %s scheme', async colorScheme => {
    await widgetService.publishTimeline([FRAME]);
    const [[{ props }]] = updateTimeline.mock.lastCall;

    expect(renderLayout(props, { colorScheme })).toMatchObject({
        modifiers: [{}, { containerBackground: PALETTES[colorScheme].card }, { widgetURL: 'tenmark://today' }],
        children: [{ color: '#65BF91' }, {}, { children: 'Checked in' }, { children: 'Thursday' }],
    });
});

test('the iOS layout renders a placeholder without props', () => {
    expect(renderLayout({}, {}).type).toBe('Spacer');
});

test('Android receives the frames as JSON', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const publishTimeline = jest.fn();
    requireAndroidWidget.mockReturnValue({ publishTimeline });
    await widgetService.publishTimeline([FRAME]);
    expect(publishTimeline).toHaveBeenCalledWith(JSON.stringify([FRAME]), 'tenmark://today');
});
