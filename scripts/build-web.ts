import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { expo, ROOT } from './run.ts';

const OUTPUT = join(ROOT, 'app/dist/web');
const STAMP = join(ROOT, 'app/dist/web.sources');
const SOURCES = [
  'package-lock.json',
  'domain/src/**',
  'app/{src,assets,public}/**',
  'app/*.{js,ts,json,css}',
];

function hashSources(): string {
  const hash = createHash('sha256');
  for (const file of globSync(SOURCES, { cwd: ROOT }).sort()) {
    const path = join(ROOT, file);
    if (statSync(path).isFile()) hash.update(file).update(readFileSync(path));
  }
  return hash.digest('hex');
}

async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/** The worker names every file of this build, so a new build is a new worker. */
async function buildServiceWorker(sources: string): Promise<void> {
  const files = globSync('**/*.{html,js,css,ttf,png,ico}', { cwd: OUTPUT });
  const paths = files.map((file) => `/app/${file.replaceAll(sep, '/')}`);
  await build({
    entryPoints: [join(ROOT, 'app/src/service-worker.ts')],
    outdir: OUTPUT,
    format: 'iife',
    define: { BUILD: JSON.stringify(sources), FILES: JSON.stringify(paths) },
  });
}

/** Builds the web app, unless its sources are as they were at the last build. */
export async function buildWeb(): Promise<void> {
  const sources = hashSources();
  const isBuilt = existsSync(join(OUTPUT, 'index.html')) && existsSync(STAMP);
  if (isBuilt && readFileSync(STAMP, 'utf8') === sources) return;
  console.log('Building the web app (about a minute the first time)…');
  let output = '';
  try {
    await expo(['export', '--platform', 'web', '--output-dir', OUTPUT], (text) => (output += text));
  } catch (error) {
    console.error(output);
    throw error;
  }
  await buildServiceWorker(sources);
  await Promise.all(globSync(join(OUTPUT, '**/*.{js,css,ttf}')).map(precompress));
  writeFileSync(STAMP, sources);
}

if (import.meta.main) await buildWeb();
