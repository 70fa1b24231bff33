const { readFileSync } = require('node:fs');
const path = require('node:path');
const {
  IOSConfig,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  withXcodeProject,
} = require('expo/config-plugins');

const INTENT_FILE = 'AddTodoIntent.swift';

/** A project-wide build setting names the group, so the extension's Info.plist can read it too. */
function withAppGroup(config) {
  const group = config.extra.appGroup;
  config = withEntitlementsPlist(config, (mod) => {
    mod.modResults['com.apple.security.application-groups'] = [group];
    return mod;
  });
  config = withInfoPlist(config, (mod) => {
    mod.modResults.JournalAppGroup = '$(JOURNAL_APP_GROUP)';
    return mod;
  });
  return withXcodeProject(config, (mod) => {
    const { buildConfigurationList } = mod.modResults.getFirstProject().firstProject;
    for (const [, { buildSettings }] of IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
      mod.modResults,
      buildConfigurationList
    )) {
      buildSettings.JOURNAL_APP_GROUP = `"${group}"`;
    }
    return mod;
  });
}

/** Siri finds an intent only in the app's own target, not in a pod. */
function withSiriIntent(config) {
  return IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: INTENT_FILE,
    contents: readFileSync(path.join(__dirname, INTENT_FILE), 'utf8'),
    overwrite: true,
  });
}

/** @bacons/apple-targets makes the extension from targets/widgets. */
module.exports = (config) =>
  withPlugins(config, [withAppGroup, withSiriIntent, '@bacons/apple-targets']);
