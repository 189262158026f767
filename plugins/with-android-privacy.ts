import { join } from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** Removed from release builds only, because a debug build loads its code from Metro. */
const NETWORK_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
];

const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

const excludeAll = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

/** XML documents by their path under android/app/src. */
const XML_FILES = {
  // Since Android 12, `allowBackup="false"` no longer stops a device-to-device transfer.
  'main/res/xml/data_extraction_rules.xml': {
    'data-extraction-rules': { 'cloud-backup': excludeAll, 'device-transfer': excludeAll },
  },
  'release/AndroidManifest.xml': {
    manifest: {
      $: {
        'xmlns:android': 'http://schemas.android.com/apk/res/android',
        'xmlns:tools': 'http://schemas.android.com/tools',
      },
      'uses-permission': NETWORK_PERMISSIONS.map((name) => ({
        $: { 'android:name': name, 'tools:node': 'remove' },
      })),
    },
  },
};

/** Keeps the app's data out of Android's back-ups and transfers, and the release build offline. */
const withAndroidPrivacy: ConfigPlugin = (config) => {
  const configWithRules = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
  return withDangerousMod(configWithRules, [
    'android',
    async (modConfig) => {
      const sourceDirectory = join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const [path, xml] of Object.entries(XML_FILES)) {
        await XML.writeXMLAsync({ path: join(sourceDirectory, path), xml });
      }
      return modConfig;
    },
  ]);
};

export default withAndroidPrivacy;
