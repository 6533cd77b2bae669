import { globSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };
import { ROOT } from './run.ts';

const OUTPUT = join(ROOT, 'api/dist');

function licencesOf(files: string[]): string {
  const packages = files.flatMap(
    (file) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(file)?.[0] ?? [],
  );
  return [...new Set(packages)]
    .flatMap((folder) => globSync(`${folder}/[Ll][Ii][Cc][Ee][Nn]*`, { cwd: ROOT }))
    .map((file) => `${file}\n\n${readFileSync(join(ROOT, file), 'utf8')}`)
    .join('\n\n');
}

/** Bundles the server, since Node does not strip types under `node_modules`. */
export async function buildServerBundle(): Promise<void> {
  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: ['api/src/cli/main.ts'],
    outdir: join(OUTPUT, 'cli'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node24',
    external: Object.keys(manifest.dependencies),
    // Bundled CommonJS still calls `require` for Node's own modules.
    banner: {
      js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
    },
    metafile: true,
  });
  writeFileSync(join(OUTPUT, 'LICENSES.txt'), licencesOf(Object.keys(metafile.inputs)));
}
