import { bundleFaults, configFaults } from '~/scripts/releaseFaults';

test('a bundle may hold nothing from the development folders', () => {
  const sources = ['/index.ts', '/src/api/esi.ts', '/node_modules/a/dev/b.js', '/dev/run.ts'];

  expect(bundleFaults('ios', sources)).toEqual(['The ios bundle holds /dev/run.ts.']);
});

test('a source map in an unknown form does not pass', () => {
  expect(bundleFaults('ios', ['index.ts', 'dev/run.ts'])).toHaveLength(1);
});

test('whatever is asked for beyond the allowed list is named', () => {
  const manifest = {
    application: [{ $: { 'android:allowBackup': 'true' } }],
    'uses-permission': [
      { $: { 'android:name': 'android.permission.INTERNET' } },
      { $: { 'android:name': 'android.permission.CAMERA' } },
      { $: { 'android:name': 'android.permission.USE_BIOMETRIC', 'tools:node': 'remove' } },
    ],
  };
  const ios = {
    entitlements: { 'aps-environment': 'development' },
    infoPlist: { NSFaceIDUsageDescription: '', UIBackgroundModes: ['processing', 'fetch'] },
  };

  expect(configFaults({ android: { manifest: { manifest } }, ios })).toEqual([
    'Android is asked for android.permission.CAMERA.',
    'iOS is asked for aps-environment.',
    'iOS is asked for NSFaceIDUsageDescription.',
    'iOS is asked for fetch.',
    "Android's cloud backup is on.",
  ]);
});
