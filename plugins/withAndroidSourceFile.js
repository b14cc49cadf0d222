const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Writes `content` to `relativePath` under android/app/src. */
module.exports = function withAndroidSourceFile(config, { relativePath, content }) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const filePath = path.join(mod.modRequest.platformProjectRoot, 'app/src', relativePath);
      await fs.mkdir(path.dirname(filePath), { recursive: true });
      await fs.writeFile(filePath, content);
      return mod;
    },
  ]);
};
