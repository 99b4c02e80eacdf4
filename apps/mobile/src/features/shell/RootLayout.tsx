import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { STACK_SCREEN_OPTIONS } from '../../components/navigation';
import { colors, fonts, sizes } from '../../components/theme';
import { ToastHost } from '../../components/ui/ToastHost';
import { useSessionState } from '../../session/context';
import { UnreadableStorageScreen } from './UnreadableStorageScreen';

const FONT_FILES = {
  [fonts.regular]: Barlow_400Regular,
  [fonts.semibold]: Barlow_600SemiBold,
  [fonts.condensed]: BarlowCondensed_600SemiBold,
  ...Ionicons.font,
};

export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const { status } = useSessionState();
  if (status === 'loading' || !(areFontsLoaded || fontError)) return <View style={styles.window} />;

  return (
    <ThemeProvider value={DarkTheme}>
      <StatusBar style="light" />
      <View style={styles.window}>
        <View style={styles.column}>
          {status === 'unreadable' ? (
            <UnreadableStorageScreen />
          ) : (
            <Stack screenOptions={STACK_SCREEN_OPTIONS}>
              <Stack.Screen name="(session)" />
              <Stack.Protected guard={status === 'signedOut'}>
                <Stack.Screen name="(signed-out)" />
              </Stack.Protected>
            </Stack>
          )}
          <ToastHost />
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
});
