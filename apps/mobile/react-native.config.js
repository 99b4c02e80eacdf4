const UNLINKED = { platforms: { ios: null, android: null } };

// Crashlytics adds a native build step that needs the Firebase files. See app.config.ts.
module.exports = {
  dependencies: process.env.GOOGLE_SERVICES_PLIST
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
