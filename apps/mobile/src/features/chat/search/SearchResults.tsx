import type { Message } from '@muster/core/chat/message';
import { createSnippet } from '@muster/core/chat/snippet';
import { router } from 'expo-router';
import { EmptyState } from '../../../components/ui/EmptyState';
import { List } from '../../../components/ui/List';
import { LoadingState } from '../../../components/ui/LoadingState';
import { Text } from '../../../components/ui/Text';
import { useAppSelector } from '../../../store/hooks';
import { getThreadHref } from '../links';
import { MessageSummary } from '../MessageSummary';
import { useSearchMessagesInfiniteQuery } from '../queries';
import { selectRoom } from '../state/rooms-slice';

const RESULTS_PER_SCREEN = 7;

function SearchResult({ message, query }: { message: Message; query: string }) {
  const room = useAppSelector((state) => selectRoom(state, message.roomId));
  const isRoomNamedAfterSender = room?.peer?.id === message.senderId;
  const { before, match, after } = createSnippet(message.text, query);

  return (
    <MessageSummary
      message={message}
      roomName={isRoomNamedAfterSender ? 'Direct message' : room?.name}
      onPress={() => router.push(getThreadHref(message.roomId, message.position))}
    >
      {before}
      <Text variant="bodyStrong" color="accent">
        {match}
      </Text>
      {after}
    </MessageSummary>
  );
}

export function SearchResults({ query }: { query: string }) {
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useSearchMessagesInfiniteQuery(query);
  const isIdle = data !== undefined && !isFetching && !error;

  function loadNextPage() {
    if (isIdle && hasNextPage) void fetchNextPage();
  }

  return (
    <List
      data={data?.pages.flatMap(({ items }) => items)}
      renderItem={({ item }) => <SearchResult message={item} query={query} />}
      initialNumToRender={RESULTS_PER_SCREEN}
      keyboardDismissMode="on-drag"
      onEndReached={loadNextPage}
      ListEmptyComponent={
        isIdle ? (
          <EmptyState
            icon="search"
            title="No messages found"
            message="Try a shorter or different word."
          />
        ) : null
      }
      ListFooterComponent={
        isIdle ? null : (
          <LoadingState
            errorMessage={isFetching ? null : error?.message}
            onRetry={() => void (data ? fetchNextPage() : refetch())}
          />
        )
      }
    />
  );
}
