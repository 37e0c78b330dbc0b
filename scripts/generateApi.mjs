// Writes server/openapi.json and, from it, the zod schemas and types in src/data/generated/.
// With --check, writes nothing and exits with status 1 if any of those files is stale.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createClient } from '@hey-api/openapi-ts';
import typescript from 'typescript';

const MAX_DOCUMENT_BYTES = 16 * 1024 * 1024;

function exportOpenApiDocument() {
  return execFileSync('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev.export_openapi'], {
    encoding: 'utf8',
    maxBuffer: MAX_DOCUMENT_BYTES,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Returns the content of each generated file, keyed by its path. */
async function generateFiles() {
  const document = exportOpenApiDocument();
  const outputDirectory = await mkdtemp(join(tmpdir(), 'leadout-api-'));
  const readOutput = fileName => readFile(join(outputDirectory, fileName), 'utf8');
  try {
    await createClient({
      input: JSON.parse(document),
      output: { path: outputDirectory, entryFile: false },
      logs: { file: false, level: 'silent' },
      plugins: [
        '@hey-api/typescript',
        { name: 'zod', dates: { offset: true }, requests: false, responses: false },
      ],
    });
    return {
      'server/openapi.json': document,
      'src/data/generated/types.d.ts': await readOutput('types.gen.ts'),
      'src/data/generated/schemas.js': typescript.transpile(await readOutput('zod.gen.ts'), {
        target: typescript.ScriptTarget.ESNext,
      }),
    };
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

const staleFiles = Object.entries(await generateFiles()).filter(
  ([path, content]) => !existsSync(path) || readFileSync(path, 'utf8') !== content,
);

for (const [path, content] of staleFiles) {
  if (process.argv.includes('--check')) {
    console.error(`${path} is stale. Run: npm run generate:api`);
    process.exitCode = 1;
  } else {
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, content);
  }
}
