import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { LANGUAGE_TAGS } from '@shared/i18n/languages';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

const dateSchema = v.pipe(v.string(), v.isoDate());

export const settingsSchema = v.object({
    lockEnabled: v.boolean(),
    language: v.picklist(['system', ...LANGUAGE_TAGS]),
    appearance: v.picklist(APPEARANCES),
    reminderEnabled: v.boolean(),
    reminderTime: v.pipe(v.string(), v.isoTime()),
    reportIncludeNotes: v.boolean(),
    reportIncludeComparison: v.boolean(),
    lastReportRange: v.nullable(v.object({ start: dateSchema, end: dateSchema })),
    lastFullExport: v.nullable(v.object({ date: dateSchema, epochMs: v.number() })),
});

export type Settings = Readonly<v.InferOutput<typeof settingsSchema>>;

export const DEFAULT_SETTINGS: Settings = {
    lockEnabled: false,
    language: 'system',
    appearance: 'system',
    reminderEnabled: false,
    reminderTime: '20:00',
    reportIncludeNotes: false,
    reportIncludeComparison: false,
    lastReportRange: null,
    lastFullExport: null,
};

export const settingsSlice = createSlice({
    name: 'settings',
    initialState: DEFAULT_SETTINGS,
    reducers: {
        updateSettings: (settings, action: PayloadAction<Partial<Settings>>) => ({ ...settings, ...action.payload }),
    },
});

export const { updateSettings } = settingsSlice.actions;

export function selectSettings(state: { settings: Settings }): Settings {
    return state.settings;
}
