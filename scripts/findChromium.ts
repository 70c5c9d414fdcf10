import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Returns the path of the installed Chromium, from `CHROMIUM_PATH` or else from `PATH`. */
export function findChromium(): string {
  const candidatePaths = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH || candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return executablePath;
}
