import { execSync } from 'node:child_process';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    env: { ...process.env, APP_VARIANT: '', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

test('the Android release asks for no permission, and strips INTERNET from its libraries', () => {
  const permissions = manifest['uses-permission'].map(({ $ }) => $);
  expect(permissions.filter((permission) => permission['tools:node'] !== 'remove')).toEqual([]);
  expect(permissions.map((permission) => permission['android:name'])).toContain(
    'android.permission.INTERNET',
  );
});

test('Android cloud backup is off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('tablets and both orientations are on', () => {
  expect(config.ios.supportsTablet).toBe(true);
  expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('unspecified');
  expect(ios.infoPlist.UISupportedInterfaceOrientations).toEqual(
    expect.arrayContaining([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
    ]),
  );
});

test('the app has its own name and icon, and iOS asks for no access', () => {
  expect(ios.infoPlist.CFBundleDisplayName).toBe('Flush Planner');
  expect(config.icon).toBe('./assets/icon.png');
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});
