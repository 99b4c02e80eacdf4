import type { Room } from '@muster/core/chat/room';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../../components/theme';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { EmptyState } from '../../../components/ui/EmptyState';
import { LoadingState } from '../../../components/ui/LoadingState';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useServices } from '../../../session/context';
import { useAppDispatch } from '../../../store/hooks';
import { loadOlderMessages } from '../actions/thread-actions';
import type { ThreadAnchor } from '../state/actions';
import type { ThreadView } from '../state/threads-slice';
import { LatestButton } from './LatestButton';
import { MessageRow } from './MessageRow';
import { buildThreadRows, type ThreadRow } from './thread-rows';
import { UnsentMessages } from './UnsentMessages';
import { useAnchorScroll } from './use-anchor-scroll';
import { useReadTracking } from './use-read-tracking';

const ROWS_PER_SCREEN = 14;
/** In viewport heights. */
const WINDOW_SIZE = 5;
/** Within this distance of the bottom, the list follows new messages. */
const FOLLOW_DISTANCE_PX = 120;
const MAINTAINED_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE_PX };

export interface MessageListHandle {
  showLatest(): void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  room: Room;
  view: ThreadView;
  onSelect: (messageId: string) => void;
  onShowMessage: (position: number) => void;
  /** Replaces the loaded messages with those around `anchor`, or with the latest for null. */
  onLoadAnchor: (anchor: ThreadAnchor | null) => void;
}

/** The list is inverted: its header is at the bottom, and its end is the oldest message. */
export function MessageList({
  ref,
  room,
  view,
  onSelect,
  onShowMessage,
  onLoadAnchor,
}: MessageListProps) {
  const dispatch = useAppDispatch();
  const { messages, minPosition, maxPosition } = view.thread;
  const rows = buildThreadRows(messages, view.anchor, useServices().userId);
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const { anchorIndex, isPositioned, handleLayout, handleScrollFailure } = useAnchorScroll(
    listRef,
    rows,
  );
  const viewabilityPairs = useReadTracking(room);
  const loadOlder = useAsyncAction(() => dispatch(loadOlderMessages(room.id)));
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const isTeam = room.kind === 'team';

  function showLatest() {
    if (maxPosition === null) listRef.current?.scrollToOffset({ offset: 0 });
    else onLoadAnchor(null);
  }
  useImperativeHandle(ref, () => ({ showLatest }));

  const bottomContent = (
    <View>
      {maxPosition === null ? null : (
        <View style={styles.spaced}>
          <Button
            label="Show newer messages"
            onPress={() => onLoadAnchor({ kind: 'page', position: maxPosition })}
          />
        </View>
      )}
      <UnsentMessages roomId={room.id} />
    </View>
  );
  const topContent = (
    <View>
      {minPosition === null ? null : (
        <LoadingState errorMessage={loadOlder.errorMessage} onRetry={loadOlder.run} />
      )}
      {minPosition === null && rows.length === 0 ? (
        <EmptyState
          icon="chatbubbles-outline"
          title="No messages yet"
          message="Write the first one below."
        />
      ) : null}
    </View>
  );

  return (
    <Column fill>
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={rows}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => (
          <MessageRow {...item} isTeam={isTeam} onSelect={onSelect} onShowMessage={onShowMessage} />
        )}
        ListHeaderComponent={bottomContent}
        ListFooterComponent={topContent}
        initialNumToRender={anchorIndex + ROWS_PER_SCREEN}
        windowSize={WINDOW_SIZE}
        maintainVisibleContentPosition={MAINTAINED_POSITION}
        viewabilityConfigCallbackPairs={viewabilityPairs}
        keyboardShouldPersistTaps="handled"
        onLayout={handleLayout}
        onScrollToIndexFailed={handleScrollFailure}
        onScroll={({ nativeEvent }) =>
          setIsScrolledUp(nativeEvent.contentOffset.y > FOLLOW_DISTANCE_PX)
        }
        onEndReached={loadOlder.errorMessage ? null : () => loadOlder.run()}
        onEndReachedThreshold={1}
        style={isPositioned ? null : styles.hidden}
        contentContainerStyle={styles.content}
      />
      {isScrolledUp || maxPosition !== null ? (
        <LatestButton unreadCount={room.unreadCount} onPress={showLatest} />
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  spaced: { paddingTop: spacing.md },
  hidden: { opacity: 0 },
});
