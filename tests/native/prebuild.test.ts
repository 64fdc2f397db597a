// Generates both native projects in a temporary directory and checks what the config plugins wrote.
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import { LIMITS } from '../../core/models';
import { PROJECT_ROOT, runTool } from './support/runTool';

const MAIN_SOURCE_SET = 'android/app/src/main';
const outputDirectory = mkdtempSync(join(tmpdir(), 'tagnook-prebuild-'));
const readOutput = (path) => readFileSync(join(outputDirectory, path), 'utf8');
const readAndroidXml = (path) => XML.parseXMLAsync(readOutput(`${MAIN_SOURCE_SET}/${path}`));
const readPlist = (path) => plist.parse(readOutput(path));
const getShortName = ({ $ }) => $['android:name'].split('.').at(-1);
const isRemoved = ({ $ }) => $['tools:node'] === 'remove';

let manifest;
let application;

beforeAll(async () => {
  for (const name of ['app.json', 'package.json', 'assets', 'modules', 'plugins', 'targets'])
    cpSync(join(PROJECT_ROOT, name), join(outputDirectory, name), { recursive: true });
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(outputDirectory, 'node_modules'));
  await runTool('expo', ['prebuild', '--no-install'], outputDirectory);
  ({ manifest } = await readAndroidXml('AndroidManifest.xml'));
  [application] = manifest.application;
}, 600_000);

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe('Android', () => {
  test('one activity receives every type, one or many', () => {
    expect(application.activity).toHaveLength(1);
    const [activity] = application.activity;
    const mimeTypes = Object.fromEntries(
      activity['intent-filter'].map(({ action, data }) => [
        getShortName(action[0]),
        data?.[0].$['android:mimeType'],
      ]),
    );
    expect(mimeTypes).toMatchObject({ SEND: '*/*', SEND_MULTIPLE: '*/*' });
    expect(activity.$['android:launchMode']).toBe('singleTask');
  });

  test('both themes are translucent, and the orientation is not locked, which would crash Android 8.0', async () => {
    const { resources } = await readAndroidXml('res/values/styles.xml');
    expect(resources.style).toHaveLength(2);
    for (const { item } of resources.style) {
      expect(Object.fromEntries(item.map(({ $, _ }) => [$.name, _]))).toMatchObject({
        'android:windowIsTranslucent': 'true',
        'android:windowBackground': '@android:color/transparent',
      });
    }
    expect(application.activity[0].$['android:screenOrientation']).toBeUndefined();
  });

  test('a share shows no splash screen, and a re-created activity drops its old intent', () => {
    const source = readOutput(`${MAIN_SOURCE_SET}/java/app/tagnook/MainActivity.kt`);
    expect(source).not.toContain('registerOnActivity');
    expect(source).toMatch(/savedInstanceState != null[^}]*intent = [^]*super\.onCreate/);
    expect(readOutput(`${MAIN_SOURCE_SET}/res/drawable/launch_background.xml`)).toContain(
      'splashscreen_logo',
    );
    expect(readdirSync(join(outputDirectory, MAIN_SOURCE_SET, 'res/drawable-xxhdpi'))).toContain(
      'splashscreen_logo.png',
    );
  });

  test('a share into the running activity has its own referrer', () => {
    expect(readOutput(`${MAIN_SOURCE_SET}/java/app/tagnook/MainActivity.kt`)).toMatch(
      /setIntent\(intent\)\s+super\.onNewIntent\(intent\)/,
    );
  });

  test('it declares only the permissions that it uses', () => {
    const permissions = manifest['uses-permission'];
    expect(permissions.filter((permission) => !isRemoved(permission)).map(getShortName)).toEqual([
      'INTERNET',
      'VIBRATE',
    ]);
    expect(permissions.filter(isRemoved).map(getShortName)).toEqual(
      expect.arrayContaining(['CAMERA', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']),
    );
  });

  test('cloud backup and cleartext are off, and a device transfer takes the files directory', async () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:usesCleartextTraffic': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const rules = (await readAndroidXml('res/xml/data_extraction_rules.xml'))['data-extraction-rules'];
    expect(rules['cloud-backup'][0].exclude.map(({ $ }) => $.domain)).toEqual(
      expect.arrayContaining(['root', 'file']),
    );
    expect(rules['device-transfer']).toEqual([{ include: [{ $: { domain: 'file', path: '.' } }] }]);
  });

  test('the components that upload ML Kit metrics are removed', () => {
    expect([...application.service, ...application.receiver].filter(isRemoved).map(getShortName)).toEqual([
      'TransportBackendDiscovery',
      'JobInfoSchedulerService',
      'AlarmManagerSchedulerBroadcastReceiver',
    ]);
  });

  test('it has an adaptive icon and the embedded fonts', async () => {
    const icon = (await readAndroidXml('res/mipmap-anydpi-v26/ic_launcher.xml'))['adaptive-icon'];
    expect(Object.keys(icon)).toEqual(expect.arrayContaining(['background', 'foreground', 'monochrome']));
    expect(readdirSync(join(outputDirectory, MAIN_SOURCE_SET, 'assets/fonts'))).toHaveLength(4);
  });
});

describe('iOS', () => {
  test.each(['ios/Tagnook/Tagnook.entitlements', 'ios/.targets/TagnookShare/generated.entitlements'])(
    '%s has the App Group that the extension derives from the bundle identifier',
    (path) => {
      const { bundleIdentifier } = JSON.parse(readOutput('app.json')).expo.ios;
      expect(readPlist(path)['com.apple.security.application-groups']).toEqual([`group.${bundleIdentifier}`]);
    },
  );

  test('the app embeds the extension under its own name', () => {
    const project = readOutput('ios/Tagnook.xcodeproj/project.pbxproj');
    expect(project).toContain('TagnookShare.appex in Embed Foundation Extensions');
    expect(project).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = [\w.]+\.share;/);
    expect(project).toContain('INFOPLIST_KEY_CFBundleDisplayName = Tagnook;');
    expect(new Set(project.match(/(?<=IPHONEOS_DEPLOYMENT_TARGET = )[\d.]+/g))).toEqual(new Set(['16.4']));
  });

  test('the extension activates for text, and for links and files up to the entry limit', () => {
    expect(
      readPlist('targets/share/Info.plist').NSExtension.NSExtensionAttributes.NSExtensionActivationRule,
    ).toEqual({
      NSExtensionActivationDictionaryVersion: 2,
      NSExtensionActivationSupportsText: true,
      ...Object.fromEntries(
        ['WebURL', 'Image', 'Movie', 'File'].map((type) => [
          `NSExtensionActivationSupports${type}WithMaxCount`,
          LIMITS.entriesPerShare,
        ]),
      ),
    });
  });

  test('it asks for photos only and requires TLS', () => {
    const info = readPlist('ios/Tagnook/Info.plist');
    // expo-dev-launcher removes the local network key from a release build.
    expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});
