const UNLINKED = { platforms: { ios: null, android: null } };

// The dev entry reports errors to the console, and has no Firebase files for a native build.
export default {
  dependencies: {
    '@react-native-firebase/app': UNLINKED,
    '@react-native-firebase/crashlytics': UNLINKED,
  },
};
