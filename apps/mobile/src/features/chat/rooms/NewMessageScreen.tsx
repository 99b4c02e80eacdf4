import { router } from 'expo-router';
import { useState } from 'react';
import { goBack } from '../../../components/navigation';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Input } from '../../../components/ui/Input';
import { LoadingState } from '../../../components/ui/LoadingState';
import { Screen } from '../../../components/ui/Screen';
import { getThreadHref } from '../links';
import { useListTeammatesQuery } from '../queries';
import { PersonList } from './PersonList';

export function NewMessageScreen() {
  const { data, error, refetch } = useListTeammatesQuery();
  const [filterText, setFilterText] = useState('');
  const people = data?.items.filter(({ displayName }) =>
    displayName.toLowerCase().includes(filterText.trim().toLowerCase()),
  );

  const placeholder = people ? (
    <EmptyState
      icon="people-outline"
      title="Nobody found"
      message="You can message anyone who shares a team with you. Check the name, or join their team first."
    />
  ) : (
    <LoadingState errorMessage={error?.message} onRetry={() => void refetch()} />
  );

  return (
    <Screen eyebrow="Chat" title="New message" onBack={goBack} isScrollable={false}>
      <PersonList
        people={people}
        header={
          <Input
            label="Find a teammate"
            placeholder="Find a teammate"
            autoCorrect={false}
            value={filterText}
            onChange={setFilterText}
          />
        }
        placeholder={placeholder}
        onOpenRoom={(roomId) => router.replace(getThreadHref(roomId))}
      />
    </Screen>
  );
}
