import type { Movement } from '@muster/core/catalogue/movement';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column } from '../../../components/ui/Column';
import { ListRow } from '../../../components/ui/ListRow';
import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';

interface MovementPickerProps {
  movements: readonly Movement[];
  onPick: (movement: Movement) => void;
}

export function MovementPicker({ movements, onPick }: MovementPickerProps) {
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const matches = movements.filter(({ name }) =>
    name.toLowerCase().includes(query.trim().toLowerCase()),
  );

  return (
    <>
      <TextField label="Search movements" autoCorrect={false} value={query} onChange={setQuery} />
      {/* Keeps the sheet's height, so that the search field does not move while typing. */}
      <Column style={{ minHeight: height }}>
        {matches.map((movement) => (
          <ListRow key={movement.id} title={movement.name} onPress={() => onPick(movement)} />
        ))}
        {matches.length === 0 ? (
          <Text color="muted">No movement matches. Try a shorter word.</Text>
        ) : null}
      </Column>
    </>
  );
}
