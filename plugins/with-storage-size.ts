import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

// AsyncStorage defaults to 6 MB on Android. An import briefly needs room for the old and the new log.
const MAX_DATABASE_MEGABYTES = '1024';

const withStorageSize: ConfigPlugin = config =>
    withGradleProperties(config, mod => ({
        ...mod,
        modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            mod.modResults,
            'AsyncStorage_db_size_in_MB',
            MAX_DATABASE_MEGABYTES
        ),
    }));

export default withStorageSize;
