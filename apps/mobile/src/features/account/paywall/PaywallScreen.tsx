import { OFFLINE_GRACE_DAYS } from '@muster/core/accounts/subscription';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../../components/theme';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { usePorts } from '../../../session/context';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../sync/selectors';
import { ResumeBar } from '../../workout/ResumeBar';
import { selectHasDraft } from '../../workout/selectors';
import { AccountDataSection } from '../data/AccountDataSection';
import { selectAccessStatus } from '../selectors';
import { PlanPicker } from './PlanPicker';
import { RestoreButton } from './RestoreButton';

const TEXTS_BY_STATUS = {
  never_subscribed: { title: 'Join Muster', message: null },
  lapsed: {
    title: 'Subscription ended',
    message: 'Your logs are safe and still sync. Renew to pick up your program where you left it.',
  },
  unconfirmed: {
    title: 'Time to check in',
    message: `Your renewal date passed over ${OFFLINE_GRACE_DAYS} days ago. Connect to the internet once, so that Muster can confirm your subscription.`,
  },
};

const BENEFITS = [
  { icon: 'pulse', text: 'A readiness score each morning' },
  { icon: 'barbell', text: 'Training that fits your recovery' },
  { icon: 'cloud-offline', text: 'Workout logs with no signal' },
  { icon: 'people', text: 'Meals, progress and team chat' },
] as const;

function BenefitsCard() {
  return (
    <Card label="What you get">
      {BENEFITS.map(({ icon, text }) => (
        <Row key={icon} gap="md">
          <Icon name={icon} color="accent" />
          <Text>{text}</Text>
        </Row>
      ))}
    </Card>
  );
}

function PurchaseOptions() {
  const { billing } = usePorts();
  const { email } = useAppSelector(selectUser);
  return billing ? (
    <PlanPicker billing={billing} />
  ) : (
    <Notice
      tone="accent"
      title="Ask your team’s administrator"
      message={`They grant access to Muster. Give them your address, ${email}, then tap Restore.`}
    />
  );
}

export function PaywallScreen() {
  const { billing } = usePorts();
  const status = useAppSelector(selectAccessStatus);
  const hasOpenWorkout = useAppSelector(selectHasDraft);
  if (status === 'active') return null;
  const { title, message } = TEXTS_BY_STATUS[status];

  return (
    <Screen
      eyebrow="Train to your readiness"
      title={title}
      action={
        <IconButton
          isRaised
          icon="person-outline"
          label="Profile"
          onPress={() => router.push('/profile')}
        />
      }
    >
      {message ? <Text color="muted">{message}</Text> : <BenefitsCard />}
      {hasOpenWorkout ? (
        <View style={styles.resumeBar}>
          <ResumeBar />
        </View>
      ) : null}
      {/* An unconfirmed subscription may well be paid, so no second one is offered. */}
      {status === 'unconfirmed' ? (
        <RestoreButton variant="primary" label="Check now" />
      ) : (
        <>
          <PurchaseOptions />
          <RestoreButton variant={billing ? 'secondary' : 'primary'} label="Restore" />
        </>
      )}
      <AccountDataSection>
        {status === 'never_subscribed' ? null : (
          <ListRow icon="time-outline" title="History" onPress={() => router.push('/history')} />
        )}
      </AccountDataSection>
    </Screen>
  );
}

const styles = StyleSheet.create({ resumeBar: { borderRadius: radii.card, overflow: 'hidden' } });
