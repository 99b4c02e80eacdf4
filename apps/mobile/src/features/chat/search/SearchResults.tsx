import type { Message } from '@muster/core/chat/message';
import { createSnippet } from '@muster/core/chat/snippet';
import { router } from 'expo-router';
import { FlatList } from 'react-native';
import { EmptyState } from '../../../components/ui/EmptyState';
import { LoadingState } from '../../../components/ui/LoadingState';
import { screenContentStyle } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useAppSelector } from '../../../store/hooks';
import { getThreadHref } from '../links';
import { MessageSummary } from '../MessageSummary';
import { useSearchMessagesInfiniteQuery } from '../queries';
import { selectRoom } from '../state/rooms-slice';

function SearchResult({ message, query }: { message: Message; query: string }) {
  const roomName = useAppSelector((state) => selectRoom(state, message.roomId)?.name);
  const { before, match, after } = createSnippet(message.text, query);

  return (
    <MessageSummary
      message={message}
      roomName={roomName}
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
    <FlatList
      data={data?.pages.flatMap(({ items }) => items)}
      renderItem={({ item }) => <SearchResult message={item} query={query} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={screenContentStyle}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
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
