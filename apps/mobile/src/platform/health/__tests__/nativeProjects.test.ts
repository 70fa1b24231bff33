import { execFileSync } from 'node:child_process';

import { APP_FOLDER, nativeProjects } from '@/test-utils/nativeProjects';

test('Android asks to read three kinds, and to write none', async () => {
  const manifest = (await nativeProjects()).read('android/app/src/main/AndroidManifest.xml');
  expect(manifest.match(/(?<=permission\.health\.)\w+/g)?.sort()).toEqual([
    'READ_EXERCISE',
    'READ_SLEEP',
    'READ_STEPS',
  ]);
});

test('Android links the rationale and the permission dialog, which Health Connect needs', () => {
  const autolinking = require.resolve('expo/bin/autolinking');
  const linked = execFileSync(process.execPath, [autolinking, 'resolve', '-p', 'android', '-j'], {
    cwd: APP_FOLDER,
    encoding: 'utf8',
  });
  expect(linked).toMatch(/health-rationale.+android/);
  expect(linked).toContain('expo.modules.healthconnect.HealthConnectPackage');
});

test('iOS has HealthKit, without background delivery', async () => {
  const { read } = await nativeProjects();
  const entitlements = read('ios/MorningNightJournal/MorningNightJournal.entitlements');
  expect(entitlements).toContain('<key>com.apple.developer.healthkit</key>');
  expect(entitlements).not.toContain('background-delivery');
  expect(read('ios/MorningNightJournal/Info.plist')).toContain('Fill in sleep, steps and exercise');
});
