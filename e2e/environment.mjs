// The browser tests have their own ports and database, so they can run beside `npm run dev`.
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PORT_OFFSET = 200;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const apiPort = Number(process.env.API_PORT ?? 8000) + PORT_OFFSET;
const previewPort = apiPort + 1;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost/leadout');
databaseUrl.pathname += '_e2e';

export const API_URL = `http://127.0.0.1:${apiPort}`;
export const PREVIEW_URL = `http://127.0.0.1:${previewPort}`;
export const STAND_IN_PORT = apiPort + 100;

export const SERVER_ENVIRONMENT = {
  API_PORT: String(apiPort),
  PREVIEW_PORT: String(previewPort),
  DATABASE_URL: databaseUrl.href,
};

export function findChromium() {
  const candidatePaths = process.env.PATH.split(delimiter).flatMap(directory =>
    CHROMIUM_COMMANDS.map(command => join(directory, command)),
  );
  const path = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!path) {
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  }
  return path;
}
