import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { MAX_ASSET_BYTES, readPlatformExport } from './exportSizes.mjs';

const PLATFORMS = {
  ios: { widgetPackages: ['expo-widgets', '@expo/ui'], otherPlatform: 'android' },
  android: { widgetPackages: ['react-native-android-widget'], otherPlatform: 'ios' },
};

function createPlatformChecks(exportDirectory, platform) {
  const { bundlePath, assetBytes } = readPlatformExport(exportDirectory, platform);
  const { widgetPackages, otherPlatform } = PLATFORMS[platform];
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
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
      assert.ok(assetBytes <= MAX_ASSET_BYTES, `The assets total ${assetBytes} bytes.`);
    },
  };
}

export function createBundleChecks(exportDirectory) {
  return {
    ...createPlatformChecks(exportDirectory, 'ios'),
    ...createPlatformChecks(exportDirectory, 'android'),
  };
}
