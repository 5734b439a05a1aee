export type Unsubscribe = () => void;

/** The subset of AsyncStorage that the app uses. `multiSet` need not be atomic. */
interface KeyValueStorage {
    getAllKeys(): Promise<readonly string[]>;
    getItem(key: string): Promise<string | null>;
    multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
    setItem(key: string, value: string): Promise<void>;
    multiSet(pairs: [string, string][]): Promise<void>;
    multiRemove(keys: readonly string[]): Promise<void>;
}

export interface StorageService extends KeyValueStorage {
    /** The SHA-256 digest of `text` in UTF-8, as lowercase hex. */
    computeDigest(text: string): Promise<string>;
}

export type FileFormat = 'csv' | 'xlsx' | 'pdf';

export interface TemporaryFile {
    readonly uri: string;
    readonly name: string;
    readonly format: FileFormat;
}

export interface PickedFile {
    readonly uri: string;
    readonly name: string;
    readonly byteCount: number;
}

export interface FileService {
    /** Resolves to null if the picker is cancelled. */
    pickFile(): Promise<PickedFile | null>;
    readFile(file: PickedFile): Promise<Uint8Array>;
    /** Removes the picker's copy, not the original. */
    removeFile(file: PickedFile): Promise<void>;
    writeFile(name: string, format: FileFormat, bytes: Uint8Array<ArrayBuffer>): Promise<TemporaryFile>;
    /** Also resolves if the share sheet is cancelled. */
    shareFile(file: TemporaryFile): Promise<void>;
    removeTemporaryFiles(): Promise<void>;
}

/** In PostScript points. */
export interface PaperSize {
    readonly width: number;
    readonly height: number;
}

export interface PrintService {
    createPdf(name: string, html: string, paperSize: PaperSize): Promise<TemporaryFile>;
    /** Also resolves if the print dialog is cancelled. */
    printPdf(file: TemporaryFile): Promise<void>;
}

export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'noPasscode';

export interface BiometricsService {
    isEnrolled(): Promise<boolean>;
    /** Never rejects. */
    authenticateUser(labels: { prompt: string; cancel: string }): Promise<AuthenticationResult>;
}

export interface ScreenPrivacyService {
    setProtectionEnabled(isEnabled: boolean): Promise<void>;
}

export type PurchaseResult =
    | { readonly status: 'verified'; readonly fullAccess: boolean; readonly transactionId: string | null }
    | { readonly status: 'pending' | 'cancelled' | 'offline' | 'timeout' | 'failed' };

/** No method rejects. Only a result with status `verified` is the store's answer about ownership. */
export interface PurchaseService {
    getState(): Promise<PurchaseResult>;
    buy(): Promise<PurchaseResult>;
    restore(): Promise<PurchaseResult>;
    /** The localized price, or null if the store is unavailable. */
    getPrice(): Promise<string | null>;
    /** Fires when the store approves or refunds a purchase outside `buy`. */
    subscribeToChanges(listener: () => void): Unsubscribe;
}

/** What the widget displays from `startsAtMs` on. No field is null, because iOS UserDefaults cannot store null. */
export interface WidgetFrame {
    readonly date: string;
    readonly startsAtMs: number;
    readonly dateLabel: string;
    readonly statusLabel: string;
    readonly indicatorColor: string;
    readonly isCheckedIn: boolean;
}

export interface WidgetService {
    /** Replaces everything stored for the widget. The last frame applies to every date without a frame. */
    publishTimeline(frames: readonly WidgetFrame[]): Promise<void>;
}

export interface ReminderContent {
    readonly title: string;
    readonly body: string;
    readonly channelName: string;
}

export interface ReminderService {
    hasPermission(): Promise<boolean>;
    requestPermission(channelName: string): Promise<boolean>;
    /** Replaces all pending reminders. */
    scheduleReminders(epochTimesMs: readonly number[], content: ReminderContent): Promise<void>;
    cancelReminders(): Promise<void>;
    subscribeToTaps(listener: () => void): Unsubscribe;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface LifecycleService {
    subscribeToState(listener: (state: LifecycleState) => void): Unsubscribe;
    subscribeToLinks(listener: () => void): Unsubscribe;
    openSystemSettings(): Promise<void>;
}

export interface DeviceServices {
    readonly storage: StorageService;
    readonly files: FileService;
    readonly printing: PrintService;
    readonly biometrics: BiometricsService;
    readonly screenPrivacy: ScreenPrivacyService;
    readonly purchase: PurchaseService;
    readonly widget: WidgetService;
    readonly reminders: ReminderService;
    readonly lifecycle: LifecycleService;
}
