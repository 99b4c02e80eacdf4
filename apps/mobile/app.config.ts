import type { ConfigContext } from 'expo/config';

type Config = ConfigContext['config'];

/** The Firebase plugins throw without both files, so they are added only when both are named. */
export default function configureApp({ config }: ConfigContext): Config {
  const { GOOGLE_SERVICES_PLIST: iosFile, GOOGLE_SERVICES_JSON: androidFile } = process.env;
  if (!iosFile && !androidFile) return config;
  if (!iosFile || !androidFile) {
    throw new Error('Set both GOOGLE_SERVICES_PLIST and GOOGLE_SERVICES_JSON, or neither.');
  }

  return {
    ...config,
    ios: { ...config.ios, googleServicesFile: iosFile },
    android: { ...config.android, googleServicesFile: androidFile },
    extra: { ...config.extra, hasCrashlytics: true },
    plugins: [
      ...(config.plugins ?? []),
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
      // Firebase comes through Swift Package Manager, which needs dynamic frameworks.
      ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ],
  };
}
