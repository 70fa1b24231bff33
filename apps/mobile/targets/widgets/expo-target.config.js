/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'JournalWidgets',
  displayName: config.name,
  // A widget's button can act without opening the app from iOS 17 on.
  deploymentTarget: '17.0',
  entitlements: { 'com.apple.security.application-groups': [config.extra.appGroup] },
});
