// The iOS share extension's target, which @bacons/apple-targets adds to the Xcode project.
const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'share',
  name: 'TagnookShare',
  displayName: config.name,
  bundleIdentifier: '.share',
  deploymentTarget: '16.4',
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
