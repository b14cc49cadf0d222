import { spawnExpo } from './expoCli.mjs';

// Serves dev/dist. Further arguments, such as `--port`, go to the Expo CLI.
spawnExpo(['serve', 'dev/dist', ...process.argv.slice(2)]).on('exit', (code) =>
  process.exit(code ?? 1),
);
