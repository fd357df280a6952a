import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build, type BuildOptions, type Plugin } from 'esbuild';

const ENTRY_DIRECTORY = 'scripts/vendor/entries';
const OUTPUT_DIRECTORY = 'generated/vendor';

/** Metro fails on an import of a Node module, even in a branch that never runs. */
const omitNodeModules: Plugin = {
  name: 'omit-node-modules',
  setup({ onResolve, onLoad }) {
    const namespace = 'omitted';
    onResolve({ filter: /^(node:)?(fs|path|crypto)$/ }, (args) => ({ path: args.path, namespace }));
    onLoad({ filter: /./, namespace }, () => ({ contents: '' }));
  },
};

const OPTIONS_BY_NAME: Record<string, BuildOptions> = {
  // With a `window`, MathJax reads `navigator.appVersion` on import, and throws on a phone.
  mathjax: { define: { window: 'undefined', process: 'undefined' } },
  // Without `process`, sql.js takes the same branches under Node as on a phone.
  sqlite: { define: { process: 'undefined' }, plugins: [omitNodeModules] },
};

/** Bundles `entries/<name>.ts` to `<name>.js`, with a declaration that reuses the entry's types. */
async function buildVendorBundle(name: string): Promise<void> {
  await build({
    entryPoints: [`${ENTRY_DIRECTORY}/${name}.ts`],
    outfile: `${OUTPUT_DIRECTORY}/${name}.js`,
    bundle: true,
    minify: true,
    format: 'cjs',
    target: 'es2020',
    ...OPTIONS_BY_NAME[name],
  });
  await writeFile(
    `${OUTPUT_DIRECTORY}/${name}.d.ts`,
    `export * from '../../${ENTRY_DIRECTORY}/${name}';\n`,
  );
}

/** Pre-bundles the libraries that Metro cannot resolve or tree-shake. */
async function buildVendorBundles(): Promise<void> {
  const fileNames = await readdir(ENTRY_DIRECTORY);
  await Promise.all(fileNames.map((fileName) => buildVendorBundle(path.parse(fileName).name)));
}

void buildVendorBundles();
