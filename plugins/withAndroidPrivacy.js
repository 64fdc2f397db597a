// Keeps Android from sending anything off the phone: no cloud backup and no ML Kit metrics upload.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withAndroidResource = require('./withAndroidResource');

// A device transfer takes the files directory: database, files and preferences. The API key is not in it.
const EXTRACTION_RULES_XML = `<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="." />
  </device-transfer>
</data-extraction-rules>
`;

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const TELEMETRY_COMPONENTS = {
  service: [
    `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
    `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
  ],
  receiver: [`${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`],
};

module.exports = function withAndroidPrivacy(config) {
  return withAndroidManifest(
    withAndroidResource(config, 'xml/data_extraction_rules.xml', EXTRACTION_RULES_XML),
    (modConfig) => {
      const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
      application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
      for (const [elementName, classNames] of Object.entries(TELEMETRY_COMPONENTS)) {
        application[elementName] = [
          ...(application[elementName] ?? []).filter(({ $ }) => !classNames.includes($['android:name'])),
          ...classNames.map((className) => ({ $: { 'android:name': className, 'tools:node': 'remove' } })),
        ];
      }
      return modConfig;
    },
  );
};
