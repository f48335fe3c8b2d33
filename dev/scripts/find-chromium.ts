import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH?.split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}
