import {
    AndroidConfig,
    withAndroidColors,
    withAndroidColorsNight,
    withAndroidManifest,
    withPlugins,
    withStringsXml,
    type ConfigPlugin,
} from 'expo/config-plugins';
import { PALETTES, type Palette } from '../src/shared/theme/colors';
import { getNativeStrings } from './native-strings';

type ResourceXml = AndroidConfig.Resources.ResourceXML;

const PROVIDER_CLASS = 'app.tenmark.widget.CheckInWidgetProvider';
const COLOR_TOKENS = ['card', 'ink', 'muted'] as const;

const RECEIVER = {
    $: { 'android:name': PROVIDER_CLASS, 'android:exported': 'false' as const, 'android:label': '@string/widget_name' },
    'intent-filter': [{ action: [{ $: { 'android:name': 'android.appwidget.action.APPWIDGET_UPDATE' } }] }],
    'meta-data': [
        { $: { 'android:name': 'android.appwidget.provider', 'android:resource': '@xml/check_in_widget_info' } },
    ],
};

function setWidgetColors(resources: ResourceXml, palette: Palette): ResourceXml {
    return COLOR_TOKENS.reduce(
        (result, token) =>
            AndroidConfig.Colors.assignColorValue(result, { name: `widget_${token}`, value: palette[token] }),
        resources
    );
}

const withReceiver: ConfigPlugin = config =>
    withAndroidManifest(config, mod => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
        const otherReceivers = application.receiver?.filter(receiver => receiver.$['android:name'] !== PROVIDER_CLASS);
        application.receiver = [...(otherReceivers ?? []), RECEIVER];
        return mod;
    });

const withLightColors: ConfigPlugin = config =>
    withAndroidColors(config, mod => ({ ...mod, modResults: setWidgetColors(mod.modResults, PALETTES.light) }));

const withDarkColors: ConfigPlugin = config =>
    withAndroidColorsNight(config, mod => ({ ...mod, modResults: setWidgetColors(mod.modResults, PALETTES.dark) }));

const withDefaultStrings: ConfigPlugin = config =>
    withStringsXml(config, mod => {
        const items = Object.entries(getNativeStrings('en').android).map(([name, value]) =>
            AndroidConfig.Resources.buildResourceItem({ name, value })
        );
        return { ...mod, modResults: AndroidConfig.Strings.setStringItem(items, mod.modResults) };
    });

const withAndroidWidget: ConfigPlugin = config =>
    withPlugins(config, [withReceiver, withLightColors, withDarkColors, withDefaultStrings]);

export default withAndroidWidget;
