import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-notifications and expo-widgets always enable push and Live Activities. The app uses neither. */
const withPushRemoved: ConfigPlugin = config => {
    const configWithoutEntitlement = withEntitlementsPlist(config, mod => {
        delete mod.modResults['aps-environment'];
        return mod;
    });
    return withInfoPlist(configWithoutEntitlement, mod => {
        delete mod.modResults.NSSupportsLiveActivities;
        delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
        return mod;
    });
};

export default withPushRemoved;
