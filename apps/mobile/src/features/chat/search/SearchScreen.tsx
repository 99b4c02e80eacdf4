import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH } from '@muster/core/chat/endpoints';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { goBack } from '../../../components/navigation';
import { spacing } from '../../../components/theme';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Input } from '../../../components/ui/Input';
import { Screen, screenContentStyle } from '../../../components/ui/Screen';
import { SearchResults } from './SearchResults';

const SEARCH_DEBOUNCE_MS = 250;

export function SearchScreen() {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');

  useEffect(() => {
    const timeoutId = setTimeout(() => setQuery(text.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);

  return (
    <Screen eyebrow="Chat" title="Search" onBack={goBack} isScrollable={false}>
      <Input
        label="Search text"
        placeholder="Search all your conversations"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        clearButtonMode="while-editing"
        maxLength={MAX_SEARCH_LENGTH}
        value={text}
        onChange={setText}
        style={styles.input}
      />
      {query.length >= MIN_SEARCH_LENGTH ? (
        <SearchResults key={query} query={query} />
      ) : (
        <View style={screenContentStyle}>
          <EmptyState
            icon="search"
            title="Find a message"
            message="Type a word or part of one. “Ruck” also finds “rucking”."
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
});
