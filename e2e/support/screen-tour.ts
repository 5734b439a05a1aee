import type { AppDriver } from './app-driver';

type VisitScreen = (name: string) => Promise<void>;

const IMPORT_CSV = [
    'Datum;Stimmung;Schlaf;Notiz',
    '03.02.2026;7;8;Long walk at lunch',
    '04.02.2026;4;5;',
    '14.02.2026;11;7;',
    ';6;7;',
].join('\n');

async function visitSheet(app: AppDriver, buttonName: string, visitSheetScreen: () => Promise<void>): Promise<void> {
    await app.pressButton(buttonName);
    // The title receives the focus when the sheet has finished opening.
    await app.page.locator('[role=dialog] :focus').waitFor();
    await visitSheetScreen();
    await app.pressButton(app.strings.common.close);
    await app.waitForSheetToClose();
}

async function visitEmptyScreens(app: AppDriver, visitScreen: VisitScreen): Promise<void> {
    await app.openApp();
    for (const tab of ['today', 'history', 'statistics', 'settings'] as const) {
        await app.openTab(tab);
        await visitScreen(`empty-${tab}`);
    }
    await visitSheet(app, app.strings.export.title.csv, () => visitScreen('purchase'));
    await app.pickFile('');
    await app.getText(app.strings.import.rejected).waitFor();
    await visitScreen('import-error');
}

async function visitLogScreens(app: AppDriver, visitScreen: VisitScreen): Promise<void> {
    const { common, fields, history, search } = app.strings;
    await app.getElement('rating-8').click();
    await visitScreen('today');
    await app.getElement('entry-row').first().click();
    await visitScreen('edit-entry');
    await visitSheet(app, fields.date, () => visitScreen('date-picker'));
    await visitSheet(app, fields.time, () => visitScreen('time-picker'));
    await visitSheet(app, common.delete, () => visitScreen('delete-entry'));
    await app.pressButton(common.back);
    await app.openTab('history');
    await visitScreen('history');
    await app.chooseOption(history.views.year);
    await visitScreen('year');
    await app.pressButton(search.title);
    await app.getElement('search-input').fill('walk');
    await app.getElement('search-count').waitFor();
    await visitScreen('search');
    await app.pressButton(common.back);
}

async function visitStatisticsScreens(app: AppDriver, visitScreen: VisitScreen): Promise<void> {
    const { common, patterns, period, report } = app.strings;
    await app.openTab('statistics');
    await visitScreen('statistics');
    await app.chooseOption(period.presets.year);
    await app.pressButton(patterns.title);
    await visitScreen('patterns');
    await app.pressButton(common.back);
    await app.pressButton(report.title);
    await app.enableSwitch(report.includeNotes);
    await visitScreen('report');
    await app.pressButton(common.back);
}

async function visitSettingsScreens(app: AppDriver, visitScreen: VisitScreen): Promise<void> {
    const { about, common, erase, settings } = app.strings;
    await app.openTab('settings');
    await app.enableSwitch(app.strings.reminder.setting);
    await visitScreen('settings');
    await visitSheet(app, settings.language, () => visitScreen('language'));
    await visitSheet(app, app.strings.export.title.csv, () => visitScreen('export'));
    await app.pickFile(IMPORT_CSV);
    await app.getElement('import-valid').waitFor();
    await visitScreen('import');
    await app.pressButton(common.back);
    await app.pressButton(erase.title);
    await visitScreen('delete-all');
    await app.pressButton(common.back);
    await app.pressButton(about.title);
    await visitScreen('about');
}

/** Calls `visitScreen` on every screen and sheet, starting from a fresh install. */
export async function visitAllScreens(app: AppDriver, visitScreen: VisitScreen): Promise<void> {
    await visitEmptyScreens(app, visitScreen);
    await app.openApp('sample=700&purchase=owned');
    await visitLogScreens(app, visitScreen);
    await visitStatisticsScreens(app, visitScreen);
    await visitSettingsScreens(app, visitScreen);
    await app.openApp('storage=fail-reads');
    await visitScreen('lock');
    await app.pressButton(app.strings.lock.unlock);
    await app.getText(app.strings.recovery.heading).waitFor();
    await visitScreen('recovery');
}
