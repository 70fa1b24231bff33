const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { withAndroidXml } = require('./withAndroidXml');

const RULES = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const section = (name) => [
  `  <${name}>`,
  ...DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`),
  `  </${name}>`,
];

const RULES_XML = [
  '<?xml version="1.0" encoding="utf-8"?>',
  '<data-extraction-rules>',
  ...section('cloud-backup'),
  ...section('device-transfer'),
  '</data-extraction-rules>',
  '',
].join('\n');

/** From Android 12 on, `allowBackup="false"` no longer stops a phone-to-phone transfer. Rules do. */
module.exports = function withoutAndroidBackup(config) {
  return withAndroidManifest(withAndroidXml(config, RULES, RULES_XML), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
    return mod;
  });
};
