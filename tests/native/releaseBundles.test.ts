// Bundles the phone's entry for both platforms and checks which modules it holds.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runColdShare } from '../../bench/screens/android/runColdShare';
import { createTemporaryDirectory } from '../support/testCore';
import { runTool } from './support/runTool';

const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|e2e|bench|tests)\/|node_modules\/(better-sqlite3|@sqlite\.org|pdfjs-dist|tesseract|zxing|react-native-web\/)/;
const FIRST_USE_PACKAGES = [
  '@exodus/bytes',
  '@noble/hashes',
  '@react-navigation/core',
  '@shopify/flash-list',
  'axios',
  'bwip-js',
  'fflate',
  'htmlparser2',
  'jszip',
  'postal-mime',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'zod',
];
const FIRST_USE_DIRECTORIES = [
  ...FIRST_USE_PACKAGES.map((name) => `/node_modules/${name}/`),
  '/core/archive/',
  '/core/bookmarks/',
  '/core/extraction/',
];

test('neither release bundle holds a stand-in, and a cold share evaluates no library that it does not need', async () => {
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

  const modules = await runColdShare(join(outputDirectory, fileMetadata.android.bundle));
  const listEvaluationStates = (directory) => [
    ...new Set(
      modules.filter(({ path }) => path.startsWith(directory)).map(({ isEvaluated }) => isEvaluated),
    ),
  ];
  expect(listEvaluationStates('/views/capture/')).toEqual([true]);
  for (const directory of FIRST_USE_DIRECTORIES)
    expect([directory, ...listEvaluationStates(directory)]).toEqual([directory, false]);
}, 1_200_000);
