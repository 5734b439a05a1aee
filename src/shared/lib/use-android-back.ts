import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Consumes the system back action while mounted. The most recently mounted handler wins. */
export function useAndroidBack(onBack: () => void): void {
    const handleBack = useEffectEvent(onBack);
    useEffect(() => {
        if (Platform.OS !== 'android') return undefined;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            handleBack();
            return true;
        });
        return () => subscription.remove();
    }, []);
}
