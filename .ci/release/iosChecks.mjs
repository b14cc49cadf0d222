import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './expoCommands.mjs';

const APP_GROUP = 'group.app.countback.mobile';
const WIDGET_FAMILIES = {
  FocusWidget: '[.systemSmall, .systemMedium]',
  FocusLockScreenWidget: '[.accessoryCircular, .accessoryRectangular]',
};

function listPlistKeys(plist) {
  return plist.match(/(?<=<key>)[^<]+/g) ?? [];
}

export function createIosChecks(projectDirectory) {
  const iosDirectory = path.join(projectDirectory, 'ios');
  const readIosFile = (name) => readFileSync(path.join(iosDirectory, name), 'utf8');
  const listImageSet = (name) =>
    readdirSync(path.join(iosDirectory, 'Countback/Images.xcassets', name)).join(' ');
  const infoPlist = readIosFile('Countback/Info.plist');
  const xcodeProject = readIosFile('Countback.xcodeproj/project.pbxproj');

  return {
    'iOS: the App Group is the only entitlement of the app and the extension'() {
      for (const target of ['Countback', 'ExpoWidgetsTarget']) {
        const entitlements = readIosFile(`${target}/${target}.entitlements`);
        assert.deepEqual(listPlistKeys(entitlements), ['com.apple.security.application-groups']);
        assert.ok(entitlements.includes(`<string>${APP_GROUP}</string>`), entitlements);
      }
    },
    'iOS: a release has no background mode, Live Activity or permission prompt text'() {
      const keys = listPlistKeys(infoPlist).filter((key) =>
        /BackgroundModes|LiveActivities|UsageDescription/.test(key),
      );
      // The development client's key is removed by a build phase.
      assert.deepEqual(keys, ['NSLocalNetworkUsageDescription']);
      assert.ok(xcodeProject.includes('Strip Local Network Keys for Release'));
    },
    'iOS: AsyncStorage stays excluded from iCloud backup'() {
      assert.ok(!listPlistKeys(infoPlist).includes('RCTAsyncStorageExcludeFromBackup'));
    },
    'iOS: the App Group is excluded from iCloud backup at launch'() {
      assert.match(readIosFile('Countback/AppDelegate.swift'), /isExcludedFromBackup = true/);
      assert.ok(listPlistKeys(infoPlist).includes('ExpoWidgetsAppGroupIdentifier'));
    },
    'iOS: the privacy manifest declares no tracking'() {
      assert.match(
        readIosFile('Countback/PrivacyInfo.xcprivacy'),
        /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
      );
    },
    'iOS: countback:// links open the app'() {
      assert.match(infoPlist, /<key>CFBundleURLSchemes<\/key>\s*<array>\s*<string>countback</);
    },
    'iOS: the extension target has the Home Screen and Lock Screen widgets'() {
      assert.ok(xcodeProject.includes('ExpoWidgetsTarget.appex'));
      for (const [name, families] of Object.entries(WIDGET_FAMILIES)) {
        assert.ok(xcodeProject.includes(`${name}.swift in Sources`), `${name} is not compiled.`);
        assert.ok(readIosFile('ExpoWidgetsTarget/index.swift').includes(`${name}()`));
        assert.ok(readIosFile(`ExpoWidgetsTarget/${name}.swift`).includes(families));
      }
    },
    'iOS: the widget gallery previews the current timeline entry'() {
      const sourcePath = path.join(
        PROJECT_ROOT,
        'node_modules/expo-widgets/ios/Widgets/TimelineProvider.swift',
      );
      assert.match(readFileSync(sourcePath, 'utf8'), /completion\(currentEntry/);
    },
    'iOS: dark and tinted icons and a dark splash screen exist'() {
      assert.match(listImageSet('AppIcon.appiconset'), /dark.*tinted/);
      assert.match(listImageSet('SplashScreenLogo.imageset'), /dark_image/);
    },
  };
}
