import { execFileSync } from 'node:child_process';

import { APP_FOLDER } from '@/test-utils/nativeProjects';

test('Android links the rationale and the permission dialog, which Health Connect needs', () => {
  const autolinking = require.resolve('expo/bin/autolinking');
  const linked = execFileSync(process.execPath, [autolinking, 'resolve', '-p', 'android', '-j'], {
    cwd: APP_FOLDER,
    encoding: 'utf8',
  });
  expect(linked).toMatch(/health-rationale.+android/);
  expect(linked).toContain('expo.modules.healthconnect.HealthConnectPackage');
});
