// Bundles the phone's entry for both platforms and checks which modules it holds.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory } from '../support/testCore';
import { runTool } from './support/runTool';

const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|e2e|bench|tests)\/|node_modules\/(better-sqlite3|@sqlite\.org|pdfjs-dist|tesseract|zxing|react-native-web\/)/;

test('neither release bundle holds a stand-in', async () => {
  const outputDirectory = createTemporaryDirectory();
  const readOutput = (path) => JSON.parse(readFileSync(join(outputDirectory, path), 'utf8'));
  // The Hermes compiler has no Linux build for Arm.
  await runTool('expo', [
    'export',
    '--output-dir',
    outputDirectory,
    '--source-maps',
    '--no-bytecode',
    '--no-minify',
  ]);
  const { fileMetadata } = readOutput('metadata.json');
  expect(Object.keys(fileMetadata).sort()).toEqual(['android', 'ios']);
  for (const { bundle } of Object.values(fileMetadata)) {
    const { sources } = readOutput(`${bundle}.map`);
    expect(sources).toContain('/platform/createNativeServices.ts');
    expect(sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))).toEqual([]);
  }
}, 1_200_000);
