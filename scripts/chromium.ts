import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap(folder => ['chromium', 'chromium-browser', 'google-chrome'].map(name => join(folder, name)))
  .find(file => existsSync(file));

/** How Playwright starts the installed Chromium: the one that CHROMIUM_PATH names, or the first on PATH. */
export const launchOptions = { executablePath: process.env.CHROMIUM_PATH ?? onPath };
