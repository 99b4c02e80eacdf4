import { afterEach, expect, test, vi } from 'vitest';
import configureApp from './app.config';
import { expo as config } from './app.json';

afterEach(() => vi.unstubAllEnvs());

function configureWithFiles(iosFile?: string, androidFile?: string) {
  vi.stubEnv('GOOGLE_SERVICES_PLIST', iosFile);
  vi.stubEnv('GOOGLE_SERVICES_JSON', androidFile);
  return configureApp({ config });
}

test('without the Firebase files, the config has no Firebase plugin', () => {
  expect(JSON.stringify(configureWithFiles())).not.toContain('firebase');
});

test('naming both Firebase files enables Crashlytics', () => {
  expect(configureWithFiles('./ios.plist', './android.json')).toMatchObject({
    ios: { googleServicesFile: './ios.plist' },
    android: { googleServicesFile: './android.json' },
    extra: { hasCrashlytics: true },
    plugins: expect.arrayContaining(['@react-native-firebase/crashlytics']),
  });
});

test('naming only one Firebase file fails the build', () => {
  expect(() => configureWithFiles('./ios.plist')).toThrow('GOOGLE_SERVICES_JSON');
});
