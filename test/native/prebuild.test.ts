import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { LANGUAGE_TAGS } from '@shared/i18n/languages';
import { loadTranslations } from '@shared/i18n/translations';
import { createTemporaryDirectory, PROJECT_ROOT, runExpoBinary } from './expo-cli';

const directory = createTemporaryDirectory();
for (const path of ['app.config.ts', 'package.json', 'tsconfig.json', 'assets', 'modules', 'plugins', 'src']) {
    cpSync(join(PROJECT_ROOT, path), join(directory, path), { recursive: true });
}
symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(directory, 'node_modules'), 'junction');
runExpoBinary('cli', ['prebuild', '--no-install'], { cwd: directory });

function readOutput(path) {
    return readFileSync(join(directory, path), 'utf8');
}

function listPermissions(manifestText, isRemoved) {
    return [...manifestText.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"[^>]*>/g)]
        .filter(([tag]) => tag.includes('tools:node="remove"') === isRemoved)
        .map(([, name]) => name);
}

function resolveModules(platform) {
    return JSON.parse(runExpoBinary('autolinking', ['resolve', '--platform', platform, '--json'])).modules;
}

const manifest = readOutput('android/app/src/main/AndroidManifest.xml');

test('the app and its Expo modules keep only the permissions that are used', () => {
    const moduleManifests = resolveModules('android')
        .flatMap(module => module.projects.map(project => join(project.sourceDir, 'src/main/AndroidManifest.xml')))
        .filter(path => existsSync(path))
        .map(path => readFileSync(path, 'utf8'));
    const requested = new Set([manifest, ...moduleManifests].flatMap(text => listPermissions(text, false)));
    listPermissions(manifest, true).forEach(name => requested.delete(name));

    assert.deepEqual([...requested].sort(), [
        'DETECT_SCREEN_CAPTURE',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
        'VIBRATE',
    ]);
});

test('a development build opts in to the network', () => {
    const config = JSON.parse(runExpoBinary('cli', ['config', '--json'], { env: { APP_VARIANT: 'development' } }));
    assert.ok(!config.android.blockedPermissions.includes('android.permission.INTERNET'));
});

test('Android cloud backup is off', () => {
    assert.match(manifest, /android:allowBackup="false"/);
});

test('AsyncStorage keeps its default exclusion from iOS backups', () => {
    assert.doesNotMatch(readOutput('ios/Tenmark/Info.plist'), /RCTAsyncStorageExcludeFromBackup/);
});

test('Android uses the storage backend that never deletes the database', () => {
    assert.match(readOutput('android/gradle.properties'), /^AsyncStorage_useNextStorage=true$/m);
});

test('the KSP version for that backend matches the Kotlin version of React Native', () => {
    const [, kotlinVersion] = readOutput('node_modules/react-native/gradle/libs.versions.toml').match(
        /^kotlin = "(.+)"/m
    );
    assert.ok(readOutput('android/gradle.properties').includes(`AsyncStorage_next_kspVersion=${kotlinVersion}-`));
});

test('the Android storage limit is raised', () => {
    assert.match(readOutput('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=1024$/m);
});

for (const target of ['Tenmark', 'ExpoWidgetsTarget']) {
    test(`the app group is the only entitlement of ${target}`, () => {
        const values = readOutput(`ios/${target}/${target}.entitlements`).match(/(?<=<(key|string)>)[^<]+/g);
        assert.deepEqual(values, ['com.apple.security.application-groups', 'group.app.tenmark']);
    });
}

test('iOS declares no background mode and no Live Activities', () => {
    assert.doesNotMatch(readOutput('ios/Tenmark/Info.plist'), /UIBackgroundModes|NSSupportsLiveActivities/);
});

test('the Xcode project has the widget extension', () => {
    assert.match(readOutput('ios/Tenmark.xcodeproj/project.pbxproj'), /CheckInWidget\.swift[^]+app\.tenmark\.widget/);
});

test('the Android widget receiver is registered and not exported', () => {
    assert.match(
        manifest,
        /<receiver android:name="app.tenmark.widget.CheckInWidgetProvider" android:exported="false"/
    );
});

test('the Android widget has night colors', () => {
    assert.match(readOutput('android/app/src/main/res/values-night/colors.xml'), /name="widget_card">#1C1C1E</);
});

test('the Face ID text exists in every language', () => {
    for (const language of LANGUAGE_TAGS) {
        const strings = readOutput(`ios/Tenmark/Supporting/${language}.lproj/InfoPlist.strings`);
        assert.ok(strings.includes(loadTranslations(language).native.faceIdUsage), `language=${language}`);
    }
});

for (const [platform, className] of [
    ['apple', 'StoreBillingModule'],
    ['apple', 'SystemSheetsModule'],
    ['android', 'app.tenmark.billing.StoreBillingModule'],
    ['android', 'app.tenmark.widget.AndroidWidgetModule'],
]) {
    test(`${className} is autolinked on ${platform}`, () => {
        assert.ok(JSON.stringify(resolveModules(platform)).includes(`"${className}"`));
    });
}
