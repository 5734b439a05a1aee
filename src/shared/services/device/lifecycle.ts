import { AppState, Linking } from 'react-native';
import type { LifecycleService } from '../types';

export const lifecycleService: LifecycleService = {
    subscribeToState(listener) {
        const subscription = AppState.addEventListener('change', state =>
            listener(state === 'active' || state === 'background' ? state : 'inactive')
        );
        return () => subscription.remove();
    },
    subscribeToLinks(listener) {
        const subscription = Linking.addEventListener('url', () => listener());
        return () => subscription.remove();
    },
    openSystemSettings: () => Linking.openSettings(),
};
