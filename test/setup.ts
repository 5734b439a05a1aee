// Removes the APIs that Hermes lacks, so that code which depends on them fails here as it would on a phone.
delete Intl.PluralRules;
delete Intl.ListFormat;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;
delete Intl.DisplayNames;
delete Intl.Locale;
delete Intl.DateTimeFormat.prototype.formatRange;
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Map.groupBy;
delete globalThis.crypto;

require('react-native-reanimated').setUpTests();

jest.mock('expo-crypto', () => ({
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    getRandomValues: bytes => require('node:crypto').randomFillSync(bytes),
    digestStringAsync: async (algorithm, text) =>
        require('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));
