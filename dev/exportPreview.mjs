import { spawnExpo } from './expoCli.mjs';

spawnExpo(['export', 'dev', '--platform', 'web']).on('exit', (code) => process.exit(code ?? 1));
