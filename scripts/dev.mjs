// Runs the dev:prepare script, then every start:* script in parallel, and prints the preview's URL
// once the servers respond.
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { createConcurrently, LogError, Logger, LogOutput } from 'concurrently';

const { API_PORT = 8000, PREVIEW_PORT = 5173 } = process.env;
const API_URL = `http://127.0.0.1:${API_PORT}`;
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
const STAND_IN_URL = `http://127.0.0.1:${Number(API_PORT) + 100}`;
const POLL_INTERVAL_MS = 250;

const { scripts } = JSON.parse(readFileSync('package.json', 'utf8'));
const shutdownController = new AbortController();

/** Runs the npm scripts in parallel, until they end, one fails or a shutdown begins. */
function runScripts(scriptNames) {
  const logger = new Logger({});
  const { commands, result } = createConcurrently(
    scriptNames.map(scriptName => ({
      name: scriptName.split(':')[1],
      // Python prints a traceback if SIGINT interrupts its imports, so SIGTERM stops it instead.
      command: `trap '' INT; exec ${scripts[scriptName]}`,
      // Poetry installs no bytecode, and without the cache each process compiles every import.
      env: { PYTHONDONTWRITEBYTECODE: '' },
    })),
    {
      controllers: [new LogError({ logger }), new LogOutput({ logger })],
      // The default signals the whole process tree, but each server stops its own children.
      kill: process.kill,
      logger,
      outputStream: process.stdout,
      prefixColors: ['auto'],
    },
  );
  for (const command of commands) {
    command.close.subscribe(stopOnFailure);
    shutdownController.signal.addEventListener('abort', () => command.kill('SIGTERM'));
  }
  return Promise.allSettled([result]);
}

function stopOnFailure({ command, exitCode }) {
  if (exitCode === 0 || shutdownController.signal.aborted) {
    return;
  }
  // A process that fails prints its own error, unless a signal kills it.
  if (typeof exitCode === 'string') {
    console.error(`[${command.name}] Killed by ${exitCode}.`);
  }
  process.exitCode = 1;
  shutdownController.abort();
}

async function waitForServer(url) {
  while (!(await fetch(url).catch(() => null))) {
    // An unreferenced timer lets this process exit if the server never starts.
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function printUrlsWhenReady() {
  await Promise.all([`${API_URL}/health`, PREVIEW_URL, STAND_IN_URL].map(waitForServer));
  console.log(`\nThe API is at ${API_URL}. Ctrl-C stops everything.`);
  console.log(`Open Leadout at ${PREVIEW_URL}\n`);
}

for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
  process.on(signal, () => shutdownController.abort());
}

await runScripts(['dev:prepare']);
if (!shutdownController.signal.aborted) {
  console.log('Starting the servers...');
  printUrlsWhenReady();
  await runScripts(Object.keys(scripts).filter(name => name.startsWith('start:')));
}
