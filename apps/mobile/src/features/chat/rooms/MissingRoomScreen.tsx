import { router } from 'expo-router';
import { goBack } from '../../../components/navigation';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { useAppSelector } from '../../../store/hooks';
import { selectRooms } from '../state/rooms-slice';
import { RoomsLoadingState } from './RoomsLoadingState';

export function MissingRoomScreen() {
  const areRoomsLoaded = useAppSelector(selectRooms) !== null;
  return (
    <Screen title="Chat" onBack={goBack}>
      {areRoomsLoaded ? (
        <EmptyState
          icon="chatbubbles-outline"
          title="You are not in this conversation"
          message="If you should be, ask your coach for the team’s join code."
        >
          <Button label="Back to Chat" onPress={() => router.dismissTo('/chat')} />
        </EmptyState>
      ) : (
        <RoomsLoadingState />
      )}
    </Screen>
  );
}
