// Starts Metro for the phone's development build, and a second Metro for the browser preview.
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { spawnExpo } from './expoCli.mjs';

const DEFAULT_PHONE_PORT = 8081;

async function findFreePort(firstPort) {
  const server = createServer().listen(firstPort);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    return findFreePort(firstPort + 1);
  }
  await once(server.close(), 'close');
  return firstPort;
}

async function waitUntilServing(url) {
  while (
    !(await fetch(url).then(
      ({ ok }) => ok,
      () => false,
    ))
  )
    await sleep(250);
}

const phonePort = await findFreePort(DEFAULT_PHONE_PORT);
const previewPort = await findFreePort(phonePort + 1);
const previewUrl = `http://localhost:${previewPort}`;
const servers = [];

function startServer(cliArguments, variables) {
  const server = spawnExpo(['start', ...cliArguments], variables);
  server.on('exit', (code) => process.exit(code ?? 1));
  servers.push(server);
}

process.on('exit', () => servers.forEach((server) => server.kill()));
process.on('SIGINT', () => process.exit(0));
process.on('SIGTERM', () => process.exit(0));

startServer(['dev', '--web', '--port', String(previewPort)], { BROWSER: 'none' });
await waitUntilServing(previewUrl);
startServer(['--dev-client', '--port', String(phonePort)]);
await waitUntilServing(`http://localhost:${phonePort}/status`);

console.log(`
Countback is running.
  Browser preview:    ${previewUrl}
  With sample data:   ${previewUrl}/?scenario=home
  Development build:  Metro on port ${phonePort}
`);
