import { spawn } from 'node:child_process';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, PREVIEW_DIRECTORY } from './expo-cli';
import { listenOnLoopback } from './loopback';
import { createPrintServer } from './print-server';

const PORT = process.env.PREVIEW_PORT ?? '8082';
const PREVIEW_URL = `http://localhost:${PORT}`;

async function startPreview(): Promise<void> {
  const printUrl = await listenOnLoopback(
    createPrintServer([PREVIEW_URL, `http://127.0.0.1:${PORT}`]),
  );
  // Standard input stays with the phone's server, which shares the terminal and reads its keys.
  const metro = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', PREVIEW_DIRECTORY, '--web', '--localhost', '--port', PORT],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: { ...EXPO_ENVIRONMENT, BROWSER: 'none', EXPO_PUBLIC_PRINT_URL: printUrl },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => metro.kill(signal));
  metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  console.log(`Browser preview: ${PREVIEW_URL}`);
}

void startPreview();
