/** `npm run dev`: the server, Metro and the browser preview, until Ctrl-C. */
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { seedDemoPractice } from './seed';
import { DEMO_LOGINS } from './seed/logins';
import { PYTHON, startBackend } from './stack/backend';
import { findExecutable } from './stack/executables';
import { startLivePreview } from './stack/preview';
import { LOOPBACK, ManagedProcess, reservePort } from './stack/processes';

const DATA_DIRECTORY = resolve('.dev-data');
const PORTS = { api: 8000, metro: 8081, preview: 5173, inbox: 1080 };

async function checkPrerequisites(): Promise<void> {
  if (!existsSync(PYTHON)) {
    throw new Error("The server's packages are missing. Run the pip command in the README first.");
  }
  if (!findExecutable('redis-server')) {
    throw new Error('redis-server is not on PATH. Install Redis first.');
  }
  for (const [name, port] of Object.entries(PORTS)) {
    await reservePort(port).catch(() => {
      throw new Error(`Port ${port} (${name}) is in use. Stop the program that holds it.`);
    });
  }
}

async function startDevelopment(): Promise<void> {
  await checkPrerequisites();
  const isFirstRun = !existsSync(join(DATA_DIRECTORY, 'alecrim.db'));
  const backend = await startBackend({ dataDirectory: DATA_DIRECTORY, ports: PORTS });
  const metro = new ManagedProcess({
    command: resolve('node_modules/.bin/react-native'),
    args: ['start', '--host', LOOPBACK, '--port', String(PORTS.metro), '--no-interactive'],
    logPath: join(DATA_DIRECTORY, 'metro.log'),
    port: PORTS.metro,
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(
      signal,
      () => void Promise.all([metro.stop(), backend.stop()]).finally(() => process.exit()),
    );
  }
  const [preview] = await Promise.all([
    startLivePreview(backend.apiUrl, PORTS.preview),
    metro.start(),
    isFirstRun && seedDemoPractice(backend.apiUrl, DEMO_LOGINS),
  ]);

  console.log(`
Alecrim is running. Ctrl-C stops it.

  Preview     ${preview.url}
  API         ${backend.apiUrl}
  Mail inbox  ${backend.inboxUrl}
  Metro       http://${LOOPBACK}:${PORTS.metro}
  Redis       ${backend.redisUrl}
  Logs        .dev-data/*.log

  Nutritionist  ${DEMO_LOGINS.nutritionistEmail}
  Patient       ${DEMO_LOGINS.patientEmail}
  Password      ${DEMO_LOGINS.password}

Transcripts are samples unless a speech engine is configured; see docs/transcription.md.
`);
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
