const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_RETURN =
  '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

/** It runs on every launch, because the flag belongs to the directory and not to the app. */
const EXCLUSION_CODE = `    if let groupIdentifier = Bundle.main.object(forInfoDictionaryKey: "ExpoWidgetsAppGroupIdentifier") as? String,
      let containerUrl = FileManager.default.containerURL(forSecurityApplicationGroupIdentifier: groupIdentifier) {
      var libraryUrl = containerUrl.appendingPathComponent("Library", isDirectory: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      do {
        try FileManager.default.createDirectory(at: libraryUrl, withIntermediateDirectories: true)
        try libraryUrl.setResourceValues(resourceValues)
      } catch {
        NSLog("Could not exclude the App Group from backup: %@", error.localizedDescription)
      }
    }

`;

/**
 * Keeps the iOS widgets' content out of iCloud. expo-widgets stores it in the App Group's
 * preferences, so the directory that holds them is excluded from backup.
 */
module.exports = function withoutAppGroupBackup(config) {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(EXCLUSION_CODE)) return mod;
    if (!contents.includes(LAUNCH_RETURN)) {
      throw new Error(`AppDelegate.swift lacks the line "${LAUNCH_RETURN.trim()}".`);
    }
    mod.modResults.contents = contents.replace(LAUNCH_RETURN, EXCLUSION_CODE + LAUNCH_RETURN);
    return mod;
  });
};
