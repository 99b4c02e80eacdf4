import { Linking, Platform } from 'react-native';

export const openAppSettings = Platform.OS === 'web' ? undefined : () => Linking.openSettings();
