import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { setTimeout as sleep } from 'node:timers/promises';

import { startServerModule, superviseProcess } from './server-process.mjs';

const HEALTH_POLL_INTERVAL_MS = 250;

const apiPort = process.env.PORT ?? '8000';
const appPort = process.env.APP_PORT ?? '8081';

async function isServerReady() {
  return fetch(`http://127.0.0.1:${apiPort}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

// Expo starts second, so that a server error is the last line in the terminal.
startServerModule('dev');
while (!(await isServerReady())) await sleep(HEALTH_POLL_INTERVAL_MS);

console.log(`
Browser preview:  http://localhost:${appPort} (each tab acts as one phone)
On a phone:       open the development build and scan the QR code below
Sign-in codes are printed here. Ctrl-C stops the server and Expo.
`);

const expoCliPath = fileURLToPath(import.meta.resolve('expo/bin/cli'));
superviseProcess(
  spawn(process.execPath, [expoCliPath, 'start', 'dev', '--dev-client', '--port', appPort], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_PORT: apiPort },
  }),
);
