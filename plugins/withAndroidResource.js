// Writes one XML file under the Android app's res/ directory.
const { mkdir, writeFile } = require('node:fs/promises');
const { dirname, join } = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

module.exports = function withAndroidResource(config, relativePath, xml) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
        modConfig.modRequest.projectRoot,
      );
      const path = join(resourceDirectory, relativePath);
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, xml);
      return modConfig;
    },
  ]);
};
