import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { SheetRow } from '../SheetRow';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { ExportSheet } from './ExportSheet';
import { SignOutDialog } from './SignOutDialog';

/** What a user can do with or without a subscription. `children` are rows that come first. */
export function AccountDataSection({ children }: { children?: ReactNode }) {
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <>
      <Card label="Your data">
        {children}
        <SheetRow icon="download-outline" title="Export" sheet={ExportSheet} />
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy"
          onPress={() => router.push('/privacy')}
        />
        <SheetRow icon="trash-outline" title="Delete account" sheet={DeleteAccountSheet} />
      </Card>
      <Button icon="log-out-outline" label="Sign out" onPress={() => setIsSignOutOpen(true)} />
      {isSignOutOpen ? <SignOutDialog onClose={() => setIsSignOutOpen(false)} /> : null}
    </>
  );
}
