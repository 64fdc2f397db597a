// Parses the Swift and Kotlin sources, and compares the names that they share with TypeScript.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import * as inboxFormat from '../../core/inbox/inboxFormat';
import { PROJECT_ROOT } from './support/runTool';

registerDynamicLanguage({ kotlin, swift });

const SHARE_INTENT_DIRECTORY =
  'node_modules/expo-share-intent/android/src/main/java/expo/modules/shareintent';
const SOURCE_PATHS = [
  'targets',
  'modules/device-support/ios',
  'modules/device-support/android/src',
  SHARE_INTENT_DIRECTORY,
  'node_modules/expo-pdf-text-extract/android/src/main',
  'node_modules/react-native-pdf-thumbnail/android/src',
  'node_modules/react-native-pdf-thumbnail/ios',
].flatMap((directory) =>
  readdirSync(join(PROJECT_ROOT, directory), { recursive: true })
    .filter((path) => /\.(swift|kt)$/.test(path))
    .map((path) => join(directory, path)),
);

const readSource = (path) => readFileSync(join(PROJECT_ROOT, path), 'utf8');
const listMatches = (source, pattern) =>
  [...new Set([...source.matchAll(pattern)].map((match) => match[1]))].sort();

function listSyntaxErrors(node) {
  const { start, end } = node.range();
  const isMissingToken = !node.isNamed() && start.index === end.index;
  if (node.kind() === 'ERROR' || isMissingToken) return [`line ${start.line + 1}: ${node.kind()}`];
  return node.children().flatMap(listSyntaxErrors);
}

function listStructKeys(name) {
  const [, body] = new RegExp(`struct ${name}: Codable {([^}]*)}`).exec(
    readSource('targets/share/InboxFormat.swift'),
  );
  return listMatches(body, /var (\w+)/g);
}

test.each(SOURCE_PATHS)('%s parses', (path) => {
  const language = path.endsWith('.kt') ? 'kotlin' : 'swift';
  const source = readSource(path);
  expect(listSyntaxErrors(parse(language, source).root())).toEqual([]);
  expect(listSyntaxErrors(parse(language, source.replace(/}\s*$/, '')).root())).not.toEqual([]);
});

test('the extension and the app agree on the inbox format', () => {
  const { manifestSchema, typedTagsSchema } = inboxFormat;
  const entryKeys = manifestSchema.shape.entries.element.options.flatMap(({ shape }) => Object.keys(shape));
  expect(listStructKeys('Manifest')).toEqual(Object.keys(manifestSchema.shape).sort());
  expect(listStructKeys('ManifestEntry')).toEqual([...new Set(entryKeys)].sort());
  expect(listStructKeys('TypedTags')).toEqual(Object.keys(typedTagsSchema.shape));
  expect(listStructKeys('TagSnapshot')).toEqual(['maxNameLength', 'maxTagCount', 'tags']);
  for (const name of Object.values(inboxFormat).filter((value) => typeof value === 'string'))
    expect(readSource('targets/share/InboxWriter.swift')).toContain(`"${name}"`);
});

test.each(['InboxWriter', 'InboxFormat'])('%s.swift imports only Foundation', (name) => {
  expect(listMatches(readSource(`targets/share/${name}.swift`), /^import (\w+)/gm)).toEqual(['Foundation']);
});

test('the share adapter reads the keys and calls the functions that the patched Kotlin defines', () => {
  const adapter = readSource('platform/shareTarget.ts');
  expect(listMatches(/interface SharePayload {[^]*?\n}/.exec(adapter)[0], /(\w+)\??: /g)).toEqual(
    listMatches(readSource(`${SHARE_INTENT_DIRECTORY}/ExpoShareIntentSingleton.kt`), /"(\w+)" to /g),
  );
  const calledFunctions = listMatches(
    adapter,
    /(?:receiver|ShareIntentModule\?)\s*\.(?!addListener)(\w+)\(/g,
  );
  expect(calledFunctions).toHaveLength(3);
  expect(
    listMatches(readSource(`${SHARE_INTENT_DIRECTORY}/ExpoShareIntentModule.kt`), /Function\("(\w+)"/g),
  ).toEqual(expect.arrayContaining(calledFunctions));
});

test.each([
  ['kt', 'iOS only'],
  ['swift', 'Android only'],
])('DeviceSupportModule.%s defines every function that is not marked "%s"', (extension, marker) => {
  const declarations = readSource('modules/device-support/index.ts').replace(
    new RegExp(`${marker}.*\n.*`, 'g'),
    '',
  );
  const source = readSource(SOURCE_PATHS.find((path) => path.endsWith(`DeviceSupportModule.${extension}`)));
  expect(listMatches(source, /Function(?:<Unit>)?\("(\w+)"/g)).toEqual(
    listMatches(declarations, /^ {2}(\w+)\(/gm),
  );
});
