const { withAndroidManifest } = require('expo/config-plugins');

/**
 * react-native-ble-plx declares the location permissions up to API 30 only. Clock-in needs them on every version, and
 * expo-location declares them without that cap, so the capped duplicates are removed.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    manifest['uses-permission-sdk-23'] = manifest['uses-permission-sdk-23']?.filter(
      (permission) => !permission.$['android:name'].endsWith('_LOCATION'),
    );
    return manifestConfig;
  });
