import type { Role } from '@muster/core/accounts/user';
import { router } from 'expo-router';
import { goBack } from '../../../components/navigation';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Screen } from '../../../components/ui/Screen';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../sync/selectors';
import { selectHasLinks } from '../../devices/selectors';
import { useSyncOnFocus } from '../../sync/use-sync-on-focus';
import { AccountDataSection } from '../data/AccountDataSection';
import { selectHasAccess, selectProfile } from '../selectors';
import { SheetRow } from '../SheetRow';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { NotificationsSheet } from './NotificationsSheet';
import { ProfileCard } from './ProfileCard';
import { SubscriptionRow } from './SubscriptionRow';
import { VerifyEmailSheet } from './VerifyEmailSheet';

const ROLE_LABELS: Record<Role, string> = {
  athlete: 'Athlete',
  coach: 'Coach',
  admin: 'Administrator',
};

function EmailRow() {
  const { email, emailVerified } = useAppSelector(selectUser);
  const row = { icon: 'mail-outline', title: 'E-mail', subtitle: email } as const;
  return emailVerified ? (
    <ListRow {...row} badge={<Badge tone="green" label="Confirmed" />} />
  ) : (
    <SheetRow
      {...row}
      badge={<Badge tone="amber" label="Not confirmed" />}
      sheet={VerifyEmailSheet}
    />
  );
}

export function ProfileScreen() {
  const user = useAppSelector(selectUser);
  const profile = useAppSelector(selectProfile);
  const hasAccess = useAppSelector(selectHasAccess);
  const hasLinks = useAppSelector(selectHasLinks);
  useSyncOnFocus();

  return (
    <Screen eyebrow={ROLE_LABELS[user.role]} title="Profile" onBack={goBack}>
      {profile ? <ProfileCard profile={profile} /> : null}
      <Card label="Settings">
        {hasAccess || hasLinks ? (
          <ListRow
            icon="watch-outline"
            title="Devices"
            subtitle="Wearables and file imports"
            onPress={() => router.push('/devices')}
          />
        ) : null}
        <SheetRow
          icon="notifications-outline"
          title="Notifications"
          subtitle="Reminder, clocks and messages"
          sheet={NotificationsSheet}
        />
        <ListRow
          icon="sync-outline"
          title="Sync"
          subtitle="What is waiting to be sent"
          onPress={() => router.push('/sync')}
        />
      </Card>
      <Card label="Account">
        <SubscriptionRow />
        <EmailRow />
        {user.hasPassword ? (
          <SheetRow icon="key-outline" title="Change password" sheet={ChangePasswordSheet} />
        ) : (
          <ListRow icon="logo-apple" title="You sign in with Apple" />
        )}
      </Card>
      <AccountDataSection />
    </Screen>
  );
}
