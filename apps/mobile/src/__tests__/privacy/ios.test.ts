import { mkdtempSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { requireNativeModule } from 'expo';

import { openDatabase } from '@/platform/database';
import { nativeProjects, prebuild, type NativeProjects } from '@/test-utils/nativeProjects';
import { linkedLibraries, sortedSet } from '@/test-utils/privacy/linkedLibraries';

jest.mock('expo', () => {
  const shield = { excludeFromBackups: jest.fn() };
  return { requireNativeModule: () => shield };
});
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => ({}) }));

const APP = 'ios/MorningNightJournal';
const ENTITLEMENTS = `${APP}/MorningNightJournal.entitlements`;

let projects: NativeProjects;
const parse = (file: string) => plist.parse(projects.read(file));

beforeAll(async () => {
  projects = await nativeProjects();
});

test('the app can ask for exactly the expected permissions, each in words of its own', () => {
  const asked = Object.entries(parse(`${APP}/Info.plist`)).filter(([key]) =>
    key.includes('UsageDescription')
  );
  expect(asked.map(([key]) => key).sort()).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const [, text] of asked) expect(text).toMatch(/journal/i);
});

test('the app does nothing in the background, and shows the Files app nothing', () => {
  const info = parse(`${APP}/Info.plist`);
  for (const key of [
    'UIBackgroundModes',
    'UIFileSharingEnabled',
    'LSSupportsOpeningDocumentsInPlace',
    'NSUbiquitousContainers',
    'SKAdNetworkItems',
  ]) {
    expect([key, info[key] || undefined]).toEqual([key, undefined]);
  }
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(parse(`${APP}/Supporting/Expo.plist`).EXUpdatesEnabled).toBe(false);
});

test('the app has exactly the expected entitlements, and none for push', () => {
  expect({ ...parse(ENTITLEMENTS) }).toEqual({
    'com.apple.developer.applesignin': ['Default'],
    'com.apple.developer.healthkit': true,
    'com.apple.developer.icloud-container-identifiers': ['iCloud.app.morningnight.journal'],
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.ubiquity-container-identifiers': ['iCloud.app.morningnight.journal'],
    'com.apple.security.application-groups': ['group.app.morningnight.journal'],
  });
});

test('the privacy manifest declares no tracking and no collection', () => {
  const { NSPrivacyAccessedAPITypes: apis, ...rest } = parse(`${APP}/PrivacyInfo.xcprivacy`);
  expect(rest).toEqual({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
  expect(apis.map(categoryOf)).toEqual([
    'DiskSpace',
    'FileTimestamp',
    'SystemBootTime',
    'UserDefaults',
  ]);
});

function categoryOf(api: { NSPrivacyAccessedAPIType: string }) {
  return api.NSPrivacyAccessedAPIType.replace('NSPrivacyAccessedAPICategory', '');
}

test('no library declares tracking or collection, or an API that the app leaves out', () => {
  const manifests = sortedSet(linkedLibraries('ios').map(({ folder }) => folder)).flatMap(
    (folder) =>
      readdirSync(folder, { recursive: true, encoding: 'utf8' })
        .filter((file) => file.endsWith('.xcprivacy'))
        .map((file) => plist.parse(readFileSync(path.join(folder, file), 'utf8')))
  );
  const declared = parse(`${APP}/PrivacyInfo.xcprivacy`).NSPrivacyAccessedAPITypes.map(categoryOf);
  expect(manifests).not.toEqual([]);
  for (const manifest of manifests) {
    expect(manifest.NSPrivacyTracking).toBeFalsy();
    expect(manifest.NSPrivacyTrackingDomains ?? []).toEqual([]);
    expect(manifest.NSPrivacyCollectedDataTypes ?? []).toEqual([]);
    expect(declared).toEqual(
      expect.arrayContaining((manifest.NSPrivacyAccessedAPITypes ?? []).map(categoryOf))
    );
  }
});

test('the folder of the device’s own database is left out of backups', async () => {
  const { deviceFile } = await openDatabase(() => {});
  const [[folder]] = requireNativeModule('PrivacyShield').excludeFromBackups.mock.calls;
  expect(path.posix.dirname(deviceFile!)).toBe(new URL(folder).pathname.replace(/\/$/, ''));
  // AsyncStorage leaves the settings out unless this key says otherwise.
  expect(parse(`${APP}/Info.plist`).RCTAsyncStorageExcludeFromBackup).toBeUndefined();
});

test('another team’s identifier replaces ours in everything that is generated', () => {
  const folder = mkdtempSync(path.join(process.env.TEST_RUN_FOLDER!, 'renamed-'));
  const renamed = prebuild(folder, { JOURNAL_APP_ID: 'org.example.diary' });
  expect(renamed.read('android/app/build.gradle')).toContain("applicationId 'org.example.diary'");
  for (const file of [ENTITLEMENTS, `${APP}/Info.plist`, `${APP}.xcodeproj/project.pbxproj`]) {
    expect(renamed.read(file)).not.toContain('app.morningnight.journal');
  }
});
