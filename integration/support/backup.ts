import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { PYTHON, SERVER_DIRECTORY, type Backend } from '../../dev/stack/backend';

async function runBackupCommand(backend: Backend, command: 'create' | 'restore', path: string) {
  const options = { cwd: SERVER_DIRECTORY, env: backend.env };
  await promisify(execFile)(PYTHON, ['-m', 'alecrim.backup', command, path], options);
}

/** Takes a backup and returns the function that restores it. */
export async function createBackup(backend: Backend) {
  const path = join(backend.dataDirectory, `${randomUUID()}.backup`);
  await runBackupCommand(backend, 'create', path);
  return () => runBackupCommand(backend, 'restore', path);
}
