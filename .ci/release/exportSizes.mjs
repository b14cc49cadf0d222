import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const MAX_ASSET_BYTES = 1_000_000;

/** The bundle of `platform` in the output of `runExport`, with its size and that of its assets. */
export function readPlatformExport(exportDirectory, platform) {
  const metadata = JSON.parse(readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8'));
  const { bundle, assets } = metadata.fileMetadata[platform];
  const getByteCount = (relativePath) => statSync(path.join(exportDirectory, relativePath)).size;
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  return {
    bundlePath: path.join(exportDirectory, bundle),
    bundleBytes: getByteCount(bundle),
    assetBytes: assetPaths.reduce((sum, assetPath) => sum + getByteCount(assetPath), 0),
  };
}
