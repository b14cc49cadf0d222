const withAndroidSourceFile = require('./withAndroidSourceFile');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/**
 * Removes INTERNET from release builds only. `android.blockedPermissions` would also remove it
 * from development builds, which need it to reach Metro.
 */
module.exports = function withoutReleaseInternet(config) {
  return withAndroidSourceFile(config, {
    relativePath: 'release/AndroidManifest.xml',
    content: RELEASE_MANIFEST,
  });
};
