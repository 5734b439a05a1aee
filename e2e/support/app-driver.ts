import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import type { LanguageTag } from '@shared/i18n/languages';
import { loadTranslations, type Translations } from '@shared/i18n/translations';

/** Operates the app through roles and accessible names. The tests, benchmarks and screenshots share it. */
export class AppDriver {
    readonly strings: Translations;

    constructor(
        readonly page: Page,
        language: LanguageTag = 'en'
    ) {
        this.strings = loadTranslations(language);
    }

    /** `query` holds the dev entry's address options. */
    async openApp(query: string = ''): Promise<void> {
        await this.page.goto(`/?${query}`);
        await this.getApp().getByRole('heading', { level: 1 }).waitFor();
    }

    getApp(): Locator {
        return this.page.getByRole('main');
    }

    getControl(role: 'button' | 'radio' | 'switch' | 'tab' | 'heading' | 'textbox', name: string | RegExp): Locator {
        return this.page.getByRole(role, { name, exact: true });
    }

    getText(text: string | RegExp): Locator {
        return this.getApp().getByText(text).filter({ visible: true });
    }

    getElement(testId: string): Locator {
        return this.page.getByTestId(testId).filter({ visible: true });
    }

    async pressButton(name: string | RegExp): Promise<void> {
        await this.getControl('button', name).click();
    }

    async chooseOption(name: string): Promise<void> {
        await this.getControl('radio', name).click();
    }

    async openTab(tab: keyof Translations['tabs']): Promise<void> {
        await this.getControl('tab', this.strings.tabs[tab]).click();
    }

    async waitForSheetToClose(): Promise<void> {
        await this.page.getByRole('dialog').waitFor({ state: 'detached' });
    }

    async selectFromRow(rowName: string, optionName: string): Promise<void> {
        await this.pressButton(rowName);
        await this.chooseOption(optionName);
        await this.waitForSheetToClose();
    }

    async saveCheckIn(rating: number, note: string = ''): Promise<void> {
        await this.getElement(`rating-${rating}`).click();
        await this.getElement('note-input').fill(note);
        await this.pressButton(this.strings.common.save);
        await this.page.locator(`[data-testid="rating-${rating}"][aria-checked="true"]`).waitFor({ state: 'detached' });
    }

    async pickFile(content: string | Buffer, buttonName: string = this.strings.import.row): Promise<void> {
        const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.pressButton(buttonName)]);
        await chooser.setFiles({ name: 'mood-2026.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
    }

    async previewCsv(content: string | Buffer): Promise<void> {
        await this.openTab('settings');
        await this.pickFile(content);
    }

    async confirmImport(): Promise<void> {
        await this.pressButton(this.strings.import.confirm);
        await this.getControl('tab', this.strings.tabs.today).waitFor();
    }

    async importCsv(content: string | Buffer): Promise<void> {
        await this.previewCsv(content);
        await this.confirmImport();
    }

    async downloadFile(button: Locator): Promise<{ name: string; bytes: Buffer }> {
        const [download] = await Promise.all([this.page.waitForEvent('download'), button.click()]);
        return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
    }

    async exportFile(format: 'csv' | 'xlsx'): Promise<Buffer> {
        await this.openTab('settings');
        await this.pressButton(this.strings.export.title[format]);
        const { bytes } = await this.downloadFile(this.getElement('export-confirm'));
        await this.waitForSheetToClose();
        return bytes;
    }

    async openReport(): Promise<void> {
        await this.openTab('statistics');
        await this.pressButton(this.strings.report.title);
    }

    shareReport(): Promise<{ name: string; bytes: Buffer }> {
        return this.downloadFile(this.getControl('button', this.strings.report.actions.share));
    }

    async confirmErase(): Promise<void> {
        await this.getElement('erase-input').fill('DELETE');
        await this.getElement('erase-confirm').click();
        await this.getText(this.strings.today.empty).waitFor();
    }

    async eraseAllData(): Promise<void> {
        await this.openTab('settings');
        await this.pressButton(this.strings.erase.title);
        await this.confirmErase();
    }

    async enableSwitch(name: string): Promise<void> {
        await this.getControl('switch', name).click();
        await this.page.getByRole('switch', { name, checked: true }).waitFor();
    }

    async enableLock(): Promise<void> {
        await this.openTab('settings');
        await this.enableSwitch(this.strings.lock.setting);
    }

    async cycleThroughBackground(): Promise<void> {
        for (const state of ['hidden', 'visible']) {
            await this.page.evaluate(value => {
                Object.defineProperty(document, 'visibilityState', { value, configurable: true });
                document.dispatchEvent(new Event('visibilitychange'));
            }, state);
        }
    }
}
