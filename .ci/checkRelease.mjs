// Checks the generated native projects and the production bundles. It needs no platform SDK.
// Usage: node .ci/checkRelease.mjs [native|bundles]
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createAndroidChecks } from './release/androidChecks.mjs';
import { createBundleChecks } from './release/bundleChecks.mjs';
import { runExport, runPrebuild } from './release/expoCommands.mjs';
import { createIosChecks } from './release/iosChecks.mjs';

const STAGES = {
  async native(directory) {
    runPrebuild(directory);
    return { ...(await createAndroidChecks(directory)), ...createIosChecks(directory) };
  },
  async bundles(directory) {
    runExport(directory);
    return createBundleChecks(directory);
  },
};

/** `checks` maps a description to a function that throws on failure. */
function runChecks(checks) {
  for (const [description, runCheck] of Object.entries(checks)) {
    try {
      runCheck();
      console.log(`ok    ${description}`);
    } catch (error) {
      console.error(`FAIL  ${description}\n${error.message.slice(0, 1000)}`);
      process.exitCode = 1;
    }
  }
}

const stageNames = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STAGES);
for (const stageName of stageNames) {
  if (!(stageName in STAGES)) throw new Error(`Unknown stage "${stageName}".`);
  const directory = mkdtempSync(path.join(tmpdir(), `countback-${stageName}-`));
  try {
    runChecks(await STAGES[stageName](directory));
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}
