import type { Room } from '@muster/core/chat/room';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ViewToken, ViewabilityConfigCallbackPairs } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { messagesShown } from '../state/rooms-slice';
import { selectIsConnected, selectIsForeground } from '../state/status-slice';
import type { ThreadRow } from './thread-rows';

const VIEWABILITY_CONFIG = { minimumViewTime: 300, viewAreaCoveragePercentThreshold: 10 };

/** Marks the room read up to the newest message that has been on screen. Pass the result to the list. */
export function useReadTracking({
  id: roomId,
  readPosition,
}: Room): ViewabilityConfigCallbackPairs {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const isConnected = useAppSelector(selectIsConnected);
  const [shownPosition, setShownPosition] = useState(0);
  const shouldReport = isFocused && isForeground && isConnected && shownPosition > readPosition;

  useEffect(() => {
    if (shouldReport) dispatch(messagesShown({ roomId, position: shownPosition }));
  }, [dispatch, roomId, shownPosition, shouldReport]);

  // FlatList throws if this value changes identity.
  const [callbackPairs] = useState(() => [
    {
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged: ({ viewableItems }: { viewableItems: ViewToken<ThreadRow>[] }) => {
        const positions = viewableItems.map(({ item }) => item.message.position);
        setShownPosition((previous) => Math.max(previous, ...positions));
      },
    },
  ]);
  return callbackPairs;
}
