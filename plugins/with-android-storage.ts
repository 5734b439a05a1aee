import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const GRADLE_PROPERTIES = {
    // The default backend deletes the whole database after one failed attempt to open it. The Room backend does not.
    AsyncStorage_useNextStorage: 'true',
    // AsyncStorage's defaults for these two predate the Kotlin version of React Native.
    AsyncStorage_next_kspVersion: '2.1.20-2.0.1',
    AsyncStorage_next_roomVersion: '2.7.2',
    // Lifts the 6 MB limit of the default backend, so that the log's size does not depend on the backend.
    AsyncStorage_db_size_in_MB: '1024',
};

const withAndroidStorage: ConfigPlugin = config =>
    withGradleProperties(config, mod => {
        for (const [name, value] of Object.entries(GRADLE_PROPERTIES)) {
            mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, name, value);
        }
        return mod;
    });

export default withAndroidStorage;
