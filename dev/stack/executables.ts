import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export function findExecutable(...names: string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(delimiter);
  return names
    .flatMap(name => directories.map(directory => join(directory, name)))
    .find(existsSync);
}

export function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ?? findExecutable('chromium', 'chromium-browser', 'google-chrome');
  if (!path) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return path;
}
