const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

// expo-notifications always asks for push, though every notification here is local.
const withoutPush = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

// expo-task-manager always asks for `fetch`, though the refresh runs under `processing`.
const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (plist) => {
    const modes = plist.modResults.UIBackgroundModes;
    plist.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return plist;
  });

/** List it first: the first plugin has the last word on a file. */
module.exports = (config) => withoutBackgroundFetch(withoutPush(config));
