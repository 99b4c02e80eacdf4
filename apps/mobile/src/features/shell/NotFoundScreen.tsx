import { router } from 'expo-router';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';

export function NotFoundScreen() {
  return (
    <Screen title="Muster">
      <EmptyState
        icon="compass-outline"
        title="Nothing here"
        message="That link does not lead anywhere in Muster."
      >
        <Button variant="primary" label="Go to Today" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
