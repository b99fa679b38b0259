import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';
import { SetupError } from '../../../dev/SetupError.js';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function listCandidatePaths() {
  if (process.env.CHROMIUM_PATH) {
    return [process.env.CHROMIUM_PATH];
  }
  const directories = process.env.PATH.split(delimiter);
  return [
    ...EXECUTABLE_NAMES.flatMap(name =>
      directories.map(directory => join(directory, name)),
    ),
    ...MACOS_PATHS,
  ];
}

export function findChromiumPath() {
  const chromiumPath = listCandidatePaths().find(path => existsSync(path));
  if (!chromiumPath) {
    throw new SetupError(
      'Chromium was not found: install it, or set CHROMIUM_PATH to its executable',
    );
  }
  return chromiumPath;
}

export function launchChromium() {
  return chromium.launch({
    executablePath: findChromiumPath(),
    args: ['--disable-gpu'],
  });
}
