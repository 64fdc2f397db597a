// Builds what Metro cannot (module workers, pdf.js and pdf-lib), and copies their wasm, font and language files.
import { cp, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { build } from 'esbuild';

const WORKER_DIRECTORY = join(__dirname, '../workers');
const VENDOR_DIRECTORY = join(__dirname, '../public/vendor');

function resolvePackagePaths(packageName: string, paths: string[]): string[] {
  return paths.map((path) => join(dirname(require.resolve(`${packageName}/package.json`)), path));
}

const ASSET_PATHS = [
  require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'),
  require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
  ...resolvePackagePaths('pdfjs-dist', [
    'legacy/build/pdf.worker.min.mjs',
    'cmaps',
    'iccs',
    'standard_fonts',
    'wasm',
  ]),
  ...resolvePackagePaths('tesseract.js', ['dist/worker.min.js']),
  ...resolvePackagePaths(
    'tesseract.js-core',
    ['lstm', 'simd-lstm', 'relaxedsimd-lstm'].map((variant) => `tesseract-core-${variant}.wasm.js`),
  ),
  ...resolvePackagePaths('@tesseract.js-data/eng', ['4.0.0_best_int/eng.traineddata.gz']),
];

export async function buildVendorFiles(): Promise<void> {
  await rm(VENDOR_DIRECTORY, { recursive: true, force: true });
  const options = { absWorkingDir: WORKER_DIRECTORY, outdir: VENDOR_DIRECTORY, bundle: true, minify: true };
  await Promise.all([
    build({ ...options, entryPoints: ['fileServer.ts'] }),
    // One file, so that the worker starts after one request.
    build({ ...options, entryPoints: ['sqliteWorker.ts'], format: 'esm' }),
    build({
      ...options,
      entryPoints: ['imageWorker.ts', 'pdfRenderer.ts', '../samples/createSampleSeeds.ts'],
      entryNames: '[name]',
      format: 'esm',
      splitting: true,
    }),
    ...ASSET_PATHS.map((path) => cp(path, join(VENDOR_DIRECTORY, basename(path)), { recursive: true })),
  ]);
}
