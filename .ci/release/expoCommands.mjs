import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url));

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

/** Returns the command's standard output. */
export function runNodeBinary(name, args, cwd = PROJECT_ROOT) {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', name), args, {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
  });
}

/** Generates ios/ and android/ in `directory`, from a copy of the project's configuration. */
export function runPrebuild(directory) {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  runNodeBinary('expo', ['prebuild', '--no-install'], directory);
}

/** Writes both production bundles and their source maps to `directory`. */
export function runExport(directory) {
  const args = ['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', directory];
  // The Hermes compiler has no Linux build for Arm.
  if (process.platform === 'linux' && process.arch.startsWith('arm')) args.push('--no-bytecode');
  runNodeBinary('expo', args);
}

/** The directories of the npm packages that are linked into the app on `platform`, by name. */
export function listLinkedPackages(platform) {
  const runAutolinking = (command) =>
    JSON.parse(runNodeBinary('expo-modules-autolinking', [command, '-p', platform, '--json']));
  const expoModules = Object.entries(runAutolinking('search')).map(([name, module]) => [
    name,
    module.path,
  ]);
  const otherModules = Object.entries(runAutolinking('react-native-config').dependencies).map(
    ([name, dependency]) => [name, dependency.root],
  );
  return new Map([...expoModules, ...otherModules]);
}
