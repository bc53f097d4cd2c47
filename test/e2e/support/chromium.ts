import type {LaunchOptions} from '@playwright/test';
import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

export const PORT = Number(process.env.PORT ?? 4173);

/** By default the port of `npm run dev`, since Vite allows a project one dev server. */
export const DEV_PORT = PORT + 1000;

function findChromium(): string {
  const found =
    process.env.CHROMIUM ??
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap(folder =>
        ['chromium', 'chromium-browser'].map(name => join(folder, name)),
      )
      .find(existsSync);
  if (!found) {
    throw new Error('Put chromium on PATH, or set CHROMIUM to its full path.');
  }
  return found;
}

export const launchOptions: LaunchOptions = {
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
};
