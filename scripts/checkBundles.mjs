// Checks that the iOS and Android release bundles build and hold no development code, and that
// the phone's dev entry point bundles too.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { relative } from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const DEVELOPMENT_PATH = /^(dev|e2e|testing|node_modules\/(react-dom|react-native-web))\//;

/** Builds a bundle with Metro, and returns the project-relative path of each module in it. */
function buildBundle({ name, platform, entryFile }) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${name}.js`;
  const options = {
    '--platform': platform,
    '--entry-file': entryFile,
    '--dev': 'false',
    // As in the native builds, where Hermes compiles the unminified bundle.
    '--minify': 'false',
    '--assets-dest': `${OUTPUT_DIRECTORY}/${name}`,
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
  };
  execFileSync('npx', ['react-native', 'bundle', ...Object.entries(options).flat()], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  console.log(`${bundlePath}: ${sources.length} modules`);
  return sources.map(source => relative('.', source));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['ios', 'android']) {
  const modulePaths = buildBundle({ name: platform, platform, entryFile: 'index.js' });
  for (const path of modulePaths.filter(modulePath => DEVELOPMENT_PATH.test(modulePath))) {
    console.error(`The ${platform} release bundle contains ${path}.`);
    process.exitCode = 1;
  }
}

buildBundle({ name: 'dev', platform: 'android', entryFile: 'dev/index.js' });
