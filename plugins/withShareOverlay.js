// Makes Android's MainActivity translucent, so that the capture overlay appears over the source app.
// List it before expo-splash-screen: mods run in reverse order, and these edit that plugin's output.
const {
  withAndroidManifest,
  withAndroidStyles,
  withMainActivity,
  withPlugins,
} = require('expo/config-plugins');
const withAndroidResource = require('./withAndroidResource');

const THEME_NAMES = ['AppTheme', 'Theme.App.SplashScreen'];
const TRANSLUCENT_ITEMS = {
  'android:windowIsTranslucent': 'true',
  'android:windowBackground': '@android:color/transparent',
};

const LAUNCH_BACKGROUND_XML = `<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/splashscreen_background" />
  <item><bitmap android:gravity="center" android:src="@drawable/splashscreen_logo" /></item>
</layer-list>
`;

// Android shows no splash screen for a translucent activity, and before Android 12 the splash library fades an
// opaque view over every start, a share included. The window's own background is the splash screen instead.
const SPLASH_REGISTRATION = 'SplashScreenManager.registerOnActivity(this)';
const WINDOW_SETUP = `setTheme(R.style.AppTheme)
    if (savedInstanceState != null) {
      // A re-created activity gets its first intent again, and that share is already saved.
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    } else if (intent.action == android.content.Intent.ACTION_MAIN) {
      window.setBackgroundDrawableResource(R.drawable.launch_background)
    }`;

const CLASS_HEADER = 'class MainActivity : ReactActivity() {';
const NEW_INTENT_OVERRIDE = `
  override fun onNewIntent(intent: android.content.Intent) {
    window.setBackgroundDrawableResource(android.R.color.transparent)
    // getReferrer() reads EXTRA_REFERRER from getIntent(), which is otherwise the activity's first intent.
    setIntent(intent)
    super.onNewIntent(intent)
  }
`;

function replaceAnchor(source, anchor, replacement) {
  if (source.includes(replacement)) return source;
  if (!source.includes(anchor)) throw new Error(`MainActivity.kt does not contain anchor="${anchor}"`);
  return source.replace(anchor, replacement);
}

const withTranslucentThemes = (config) =>
  withAndroidStyles(config, (modConfig) => {
    for (const theme of modConfig.modResults.resources.style.filter(({ $ }) =>
      THEME_NAMES.includes($.name),
    )) {
      theme.item = [
        ...theme.item.filter(({ $ }) => !($.name in TRANSLUCENT_ITEMS)),
        ...Object.entries(TRANSLUCENT_ITEMS).map(([name, value]) => ({ $: { name }, _: value })),
      ];
    }
    return modConfig;
  });

const withWindowSetup = (config) =>
  withMainActivity(config, (modConfig) => {
    const source = replaceAnchor(modConfig.modResults.contents, SPLASH_REGISTRATION, WINDOW_SETUP);
    modConfig.modResults.contents = replaceAnchor(source, CLASS_HEADER, CLASS_HEADER + NEW_INTENT_OVERRIDE);
    return modConfig;
  });

/** Android 11 and later hide a source app's label from an app that declares no query for it. */
const withLauncherQuery = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const [queries] = modConfig.modResults.manifest.queries;
    const actionName = 'android.intent.action.MAIN';
    queries.intent = [
      ...queries.intent.filter(({ action }) => action[0].$['android:name'] !== actionName),
      {
        action: [{ $: { 'android:name': actionName } }],
        category: [{ $: { 'android:name': 'android.intent.category.LAUNCHER' } }],
      },
    ];
    return modConfig;
  });

module.exports = function withShareOverlay(config) {
  return withPlugins(withAndroidResource(config, 'drawable/launch_background.xml', LAUNCH_BACKGROUND_XML), [
    withTranslucentThemes,
    withWindowSetup,
    withLauncherQuery,
  ]);
};
