import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_ASSET_BYTES = 1_000_000;

const PLATFORMS = {
  ios: { widgetPackages: ['expo-widgets', '@expo/ui'], otherPlatform: 'android' },
  android: { widgetPackages: ['react-native-android-widget'], otherPlatform: 'ios' },
};

function createPlatformChecks(exportDirectory, platform, { bundle, assets }) {
  const { widgetPackages, otherPlatform } = PLATFORMS[platform];
  const sourceMap = JSON.parse(readFileSync(path.join(exportDirectory, `${bundle}.map`), 'utf8'));
  // Each source is relative to the project root: /src/domain/plan.ts.
  const { sources } = sourceMap;
  const listPackageSources = (names) =>
    sources.filter((source) => names.some((name) => source.includes(`/node_modules/${name}/`)));

  return {
    [`${platform} bundle: has the entry point and this platform's widgets`]() {
      assert.ok(sources.includes('/index.ts'));
      assert.ok(sources.includes(`/src/widgets/registerWidgets.${platform}.ts`));
      assert.notDeepEqual(listPackageSources(widgetPackages), []);
    },
    [`${platform} bundle: has no ${otherPlatform} widget library`]() {
      assert.deepEqual(listPackageSources(PLATFORMS[otherPlatform].widgetPackages), []);
    },
    [`${platform} bundle: has nothing from dev/ or test/`]() {
      const pattern = /^\/(dev|test|e2e|bench)\/|^\/src\/.*__tests__\//;
      assert.deepEqual(
        sources.filter((source) => pattern.test(source)),
        [],
      );
    },
    [`${platform} bundle: its assets total at most 1 MB`]() {
      const byteCount = [...new Set(assets.map((asset) => asset.path))]
        .map((assetPath) => statSync(path.join(exportDirectory, assetPath)).size)
        .reduce((sum, size) => sum + size, 0);
      assert.ok(byteCount <= MAX_ASSET_BYTES, `The assets total ${byteCount} bytes.`);
    },
  };
}

export function createBundleChecks(exportDirectory) {
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8'),
  );
  return {
    ...createPlatformChecks(exportDirectory, 'ios', fileMetadata.ios),
    ...createPlatformChecks(exportDirectory, 'android', fileMetadata.android),
  };
}
