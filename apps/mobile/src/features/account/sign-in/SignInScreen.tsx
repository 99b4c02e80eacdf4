import { router } from 'expo-router';
import { Image, StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useSessionState } from '../../../session/context';
import type { SessionEndReason } from '../../../store/types';
import { AppleSignInButton } from './AppleSignInButton';
import { PasswordSignInForm } from './PasswordSignInForm';

const MESSAGES_BY_END_REASON: Record<SessionEndReason, string | null> = {
  signed_out: null,
  expired: 'Your sign-in has expired. Sign in again, and anything saved on this phone will sync.',
  account_deleted: 'Your account has been deleted, and its data is gone from this phone.',
};

export function SignInScreen() {
  const state = useSessionState();
  const endReason = state.status === 'signedOut' ? state.reason : undefined;

  return (
    <Screen eyebrow="Train to your readiness" title="Muster">
      <Column align="center" style={styles.hero}>
        <Image aria-hidden source={require('../../../../assets/mark.png')} style={styles.mark} />
        <Text color="muted" align="center">
          Last night’s recovery sets today’s workout, with or without signal.
        </Text>
      </Column>
      <Notice tone="info" message={endReason && MESSAGES_BY_END_REASON[endReason]} />
      <PasswordSignInForm />
      <AppleSignInButton />
      <Button variant="plain" label="Privacy" onPress={() => router.push('/privacy')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignSelf: 'center', maxWidth: 260 },
  // The file has the wide transparent border of an adaptive icon.
  mark: { width: 176, height: 176, marginVertical: -24 },
});
