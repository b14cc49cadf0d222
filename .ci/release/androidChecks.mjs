import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import configPlugins from 'expo/config-plugins.js';

import { listLinkedPackages } from './expoCommands.mjs';

const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;

const WIDGET_NAMES = ['SmallFocusWidget', 'MediumFocusWidget'];

/** docs/privacy.md gives the use of each. */
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
];

/** Permissions of Maven dependencies, whose manifests are not in node_modules. */
const MAVEN_PERMISSIONS = [
  // androidx.work
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.WAKE_LOCK',
  // Firebase Messaging
  'com.google.android.c2dm.permission.RECEIVE',
  // Play Install Referrer
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** The permissions that remain when the `main` and `variant` manifests of all modules merge. */
async function listMergedPermissions(sourceDirectories, variant) {
  const manifestPaths = sourceDirectories
    .flatMap((directory) =>
      ['main', variant].map((name) => path.join(directory, name, 'AndroidManifest.xml')),
    )
    .filter((manifestPath) => existsSync(manifestPath));
  const documents = await Promise.all(manifestPaths.map(readAndroidManifestAsync));
  const elements = documents.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set([
    ...MAVEN_PERMISSIONS,
    ...elements.map(({ $ }) => $['android:name']),
  ]);
  for (const { $ } of elements) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  return [...permissions].sort();
}

function findElement(elements, name) {
  return elements.find(({ $ }) => $['android:name'] === name);
}

export async function createAndroidChecks(projectDirectory) {
  const appSources = path.join(projectDirectory, 'android/app/src');
  const readMainFile = (name) => readFileSync(path.join(appSources, 'main', name), 'utf8');
  const assertMainFileExists = (name) =>
    assert.ok(existsSync(path.join(appSources, 'main', name)), `${name} is missing.`);

  const linkedPackages = listLinkedPackages('android');
  const librarySources = [...linkedPackages.values()].map((root) => path.join(root, 'android/src'));
  const allSources = [appSources, ...librarySources];
  const releasePermissions = await listMergedPermissions(allSources, 'release');
  const debugPermissions = await listMergedPermissions(allSources, 'debug');

  const { manifest } = await readAndroidManifestAsync(
    path.join(appSources, 'main/AndroidManifest.xml'),
  );
  const [application] = manifest.application;
  const activity = findElement(application.activity, '.MainActivity');
  const gradleProperties = readFileSync(
    path.join(projectDirectory, 'android/gradle.properties'),
    'utf8',
  );

  return {
    'Android: a release has only the expected permissions, and not INTERNET'() {
      assert.deepEqual(releasePermissions, EXPECTED_PERMISSIONS);
    },
    'Android: a development build keeps INTERNET for Metro'() {
      assert.ok(debugPermissions.includes('android.permission.INTERNET'));
    },
    'Android: backup and device transfer are off'() {
      assert.equal(application.$['android:allowBackup'], 'false');
      assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
      const rules = readMainFile('res/xml/data_extraction_rules.xml');
      for (const section of ['cloud-backup', 'device-transfer']) {
        for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
          assert.match(
            rules,
            new RegExp(`<${section}>.*<exclude domain="${domain}".*</${section}>`, 's'),
          );
        }
      }
    },
    'Android: Firebase Messaging does not initialize itself'() {
      const flag = findElement(application['meta-data'], 'firebase_messaging_auto_init_enabled');
      assert.equal(flag?.$['android:value'], 'false');
    },
    'Android: AsyncStorage has room for two copies of the largest backup'() {
      const megabytes = Number(/^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(gradleProperties)?.[1]);
      assert.ok(megabytes >= 400, `AsyncStorage_db_size_in_MB is ${megabytes}.`);
    },
    'Android: countback:// links open the app'() {
      const dataElements = activity['intent-filter'].flatMap((filter) => filter.data ?? []);
      assert.deepEqual(
        dataElements.map(({ $ }) => $['android:scheme']),
        ['countback'],
      );
    },
    'Android: the window is edge to edge, resizes for the keyboard and supports RTL'() {
      assert.match(gradleProperties, /^edgeToEdgeEnabled=true$/m);
      assert.equal(activity.$['android:windowSoftInputMode'], 'adjustResize');
      assert.equal(application.$['android:supportsRtl'], 'true');
    },
    'Android: each widget has a receiver, a preview and a 30-minute refresh'() {
      for (const name of WIDGET_NAMES) {
        assert.ok(findElement(application.receiver, `.widget.${name}`), `${name} has no receiver.`);
        assertMainFileExists(`res/drawable/${name.toLowerCase()}_preview.png`);
        assert.match(
          readMainFile(`res/xml/widgetprovider_${name.toLowerCase()}.xml`),
          /updatePeriodMillis="1800000"/,
        );
      }
    },
    'Android: the widget fonts are embedded'() {
      const fonts = readdirSync(path.join(appSources, 'main/assets/fonts'));
      for (const weight of ['400Regular', '600SemiBold', '700Bold']) {
        assert.ok(fonts.includes(`Outfit_${weight}.ttf`), `Outfit_${weight}.ttf is missing.`);
      }
    },
    'Android: widget image names include a random token'() {
      const sourcePath = path.join(
        linkedPackages.get('react-native-android-widget'),
        'android/src/main/java/com/reactnativeandroidwidget/RNWidget.java',
      );
      assert.match(readFileSync(sourcePath, 'utf8'), /String fileName = .*getImageToken\(/);
    },
    'Android: expo-widgets and @expo/ui are not linked'() {
      assert.deepEqual(
        ['expo-widgets', '@expo/ui'].filter((name) => linkedPackages.has(name)),
        [],
      );
    },
    'Android: adaptive, monochrome and notification icons and both splash screens exist'() {
      assert.match(
        readMainFile('res/mipmap-anydpi-v26/ic_launcher.xml'),
        /<background.*<foreground.*<monochrome/s,
      );
      assertMainFileExists('res/drawable-xxhdpi/notification_icon.png');
      assertMainFileExists('res/drawable-xxhdpi/splashscreen_logo.png');
      assertMainFileExists('res/drawable-night-xxhdpi/splashscreen_logo.png');
    },
  };
}
