// Checks which native code each platform links.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { runTool } from './support/runTool';

async function resolveLinkedPackages(platform) {
  const [{ dependencies }, { modules }] = await Promise.all(
    ['react-native-config', 'resolve'].map(async (command) =>
      JSON.parse(await runTool('expo-modules-autolinking', [command, '--platform', platform, '--json'])),
    ),
  );
  return {
    dependencies,
    names: [...Object.keys(dependencies), ...modules.map(({ packageName }) => packageName)],
  };
}

const ANDROID_ONLY_PACKAGES = [
  '@react-native-ml-kit/barcode-scanning',
  '@react-native-ml-kit/text-recognition',
  'expo-share-intent',
];

test('Android links the share receiver and ML Kit, and imports only classes that exist', async () => {
  const { dependencies, names } = await resolveLinkedPackages('android');
  expect(names).toEqual(expect.arrayContaining(['device-support', ...ANDROID_ONLY_PACKAGES]));
  const missingClasses = Object.values(dependencies)
    .map(({ platforms }) => platforms.android)
    .filter(({ sourceDir, packageImportPath }) => {
      const classPath = /import ([\w.]+);/.exec(packageImportPath)[1].replaceAll('.', '/');
      return !readdirSync(join(sourceDir, 'src'), { recursive: true }).some((path) =>
        path.includes(`/${classPath}.`),
      );
    });
  expect(missingClasses).toEqual([]);
});

test('iOS links the Vision module and no Android-only package', async () => {
  const { names } = await resolveLinkedPackages('ios');
  expect(names).toEqual(
    expect.arrayContaining(['device-support', 'expo-pdf-text-extract', 'react-native-pdf-thumbnail']),
  );
  expect(names.filter((name) => ANDROID_ONLY_PACKAGES.includes(name))).toEqual([]);
});
