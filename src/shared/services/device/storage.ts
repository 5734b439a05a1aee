import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { StorageService } from '../types';

export const storageService: StorageService = {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    getItem: key => AsyncStorage.getItem(key),
    multiGet: keys => AsyncStorage.multiGet(keys),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    multiSet: pairs => AsyncStorage.multiSet(pairs),
    multiRemove: keys => AsyncStorage.multiRemove(keys),
    computeDigest: text => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
