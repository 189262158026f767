import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DARK_COLORS, LIGHT_COLORS } from '@/ui/tokens/colors';

const PROJECT_ROOT = join(__dirname, '../..');
const COPIED_PATHS = ['app.json', 'package.json', 'assets/icons', 'modules', 'plugins'];

let projectDirectory: string;

function runExpoScript(script: string, args: string[]): string {
  return execFileSync(
    process.execPath,
    [join(PROJECT_ROOT, 'node_modules/expo/bin', script), ...args],
    {
      cwd: projectDirectory,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

/** Returns the file without the white space between its tags. */
function readXml(path: string): string {
  return readFileSync(join(projectDirectory, path), 'utf8').replace(/>\s+</g, '><');
}

function readAndroidXml(path: string): string {
  return readXml(`android/app/src/${path}`);
}

/** Returns a manifest's permissions without the `android.permission.` prefix. */
function listPermissions(sourceSet: string): { requested: string[]; removed: string[] } {
  const tags = readAndroidXml(`${sourceSet}/AndroidManifest.xml`).match(/<uses-permission [^>]*>/g);
  const listNames = (isRemoved: boolean): string[] =>
    (tags ?? [])
      .filter((tag) => tag.includes('tools:node="remove"') === isRemoved)
      .map((tag) => tag.replace(/.*android:name="(?:android\.permission\.)?([^"]+)".*/, '$1'));
  return { requested: listNames(false), removed: listNames(true) };
}

beforeAll(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'jadewell-prebuild-'));
  for (const path of COPIED_PATHS) {
    cpSync(join(PROJECT_ROOT, path), join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(projectDirectory, 'node_modules'));
  const templatePath = join(PROJECT_ROOT, 'node_modules/expo/template.tgz');
  runExpoScript('cli', ['prebuild', '--no-install', '--template', templatePath]);
});

afterAll(() => {
  rmSync(projectDirectory, { recursive: true });
});

describe('the Android project', () => {
  test('disables back-ups', () => {
    expect(readAndroidXml('main/AndroidManifest.xml')).toContain('android:allowBackup="false"');
  });

  test('uses the data extraction rules', () => {
    expect(readAndroidXml('main/AndroidManifest.xml')).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes the app data from %s', (section) => {
    const rules = readAndroidXml('main/res/xml/data_extraction_rules.xml');
    const [sectionXml] = rules.match(new RegExp(`<${section}>.*</${section}>`)) ?? [];
    for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
      expect(sectionXml).toContain(`<exclude domain="${domain}" path="."/>`);
    }
  });

  test('leaves the release build no network permission that the app or a library requests', () => {
    const { dependencies } = JSON.parse(readFileSync(join(PROJECT_ROOT, 'package.json'), 'utf8'));
    const libraryManifests = Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((path) => existsSync(join(projectDirectory, path)));
    const manifestXml = ['android/app/src/main/AndroidManifest.xml', ...libraryManifests]
      .map(readXml)
      .join();
    const networkPermissions = manifestXml.match(/(?<=permission\.)\w*(INTERNET|NETWORK|WIFI)\w*/g);

    expect(new Set(listPermissions('release').removed)).toEqual(new Set(networkPermissions));
  });

  test('keeps the network in debug builds, for Metro', () => {
    expect(listPermissions('main').requested).toContain('INTERNET');
  });

  test.each(['SYSTEM_ALERT_WINDOW', 'RECORD_AUDIO', 'com.google.android.c2dm.permission.RECEIVE'])(
    'removes %s',
    (permission) => {
      expect(listPermissions('main').removed).toContain(permission);
    },
  );

  test('keeps the storage permission that the camera needs on Android 9', () => {
    expect(listPermissions('main').requested).toContain('WRITE_EXTERNAL_STORAGE');
  });

  test('requests the exact alarm permission that any app may hold', () => {
    const { requested } = listPermissions('main');
    expect(requested.filter((name) => name.includes('ALARM'))).toEqual(['SCHEDULE_EXACT_ALARM']);
  });

  test('has a notification icon', () => {
    expect(readAndroidXml('main/AndroidManifest.xml')).toContain('@drawable/notification_icon');
  });

  test('follows the dark mode setting', () => {
    expect(readAndroidXml('main/res/values/strings.xml')).toMatch(
      /user_interface_style[^>]*>automatic</,
    );
  });

  test('uses the accent colour in system dialogs', () => {
    expect(readAndroidXml('main/res/values/styles.xml')).toContain(
      '<item name="colorAccent">@color/colorAccent</item>',
    );
  });

  test.each([
    ['values', LIGHT_COLORS],
    ['values-night', DARK_COLORS],
  ])('has the colours of the design tokens in %s', (directory, colors) => {
    const colorsXml = readAndroidXml(`main/res/${directory}/colors.xml`);
    expect(colorsXml).toContain(`name="colorAccent">${colors.primary}<`);
    expect(colorsXml).toContain(`name="splashscreen_background">${colors.canvas}<`);
  });
});

describe('the iOS project', () => {
  test('has the time-sensitive entitlement and no push entitlement', () => {
    expect(readXml('ios/Jadewell/Jadewell.entitlements')).toContain(
      '<dict><key>com.apple.developer.usernotifications.time-sensitive</key><true/></dict>',
    );
  });

  test.each(['UIBackgroundModes', 'NSMicrophoneUsageDescription', 'UIFileSharingEnabled'])(
    'does not declare %s',
    (key) => {
      expect(readXml('ios/Jadewell/Info.plist')).not.toContain(key);
    },
  );

  test('excludes the settings from back-ups', () => {
    expect(readXml('ios/Jadewell/Info.plist')).toContain(
      '<key>RCTAsyncStorageExcludeFromBackup</key><true/>',
    );
  });

  test('declares no tracking and no collected data', () => {
    const privacyManifest = readXml('ios/Jadewell/PrivacyInfo.xcprivacy');
    expect(privacyManifest).toContain('<key>NSPrivacyTracking</key><false/>');
    expect(privacyManifest).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
  });

  test('autolinks the module that requests background time', () => {
    const { modules } = JSON.parse(
      runExpoScript('autolinking', ['resolve', '--platform', 'apple', '--json']),
    );
    expect(modules).toContainEqual(
      expect.objectContaining({
        pods: [expect.objectContaining({ podName: 'ReminderBackgroundTime' })],
        appDelegateSubscribers: ['ReminderBackgroundTimeSubscriber'],
      }),
    );
  });
});
