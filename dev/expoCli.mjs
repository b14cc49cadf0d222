import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Without the last variable, `expo start` tries to download React Native DevTools. */
const OFFLINE_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI without network access. */
export function spawnExpo(cliArguments, variables = {}) {
  return spawn(process.execPath, [CLI_PATH, ...cliArguments], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...OFFLINE_VARIABLES, ...variables },
  });
}
