import { AppState } from 'react-native';
import { lifecycleService } from './lifecycle';

test.each([
    ['active', 'active'],
    ['background', 'background'],
    ['inactive', 'inactive'],
    ['unknown', 'inactive'],
])('the app state %s is reported as %s', (appState, expected) => {
    const listener = jest.fn();
    lifecycleService.subscribeToState(listener);
    const [, emitChange] = AppState.addEventListener.mock.lastCall;
    emitChange(appState);
    expect(listener.mock.calls).toEqual([[expected]]);
});
