import type { Movement } from '@muster/core/catalogue/movement';
import { useState } from 'react';
import { Column } from '../../../components/ui/Column';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';

interface MovementPickerProps {
  title: string;
  movements: readonly Movement[];
  onPick: (movement: Movement) => void;
  onClose: () => void;
}

export function MovementPicker({ title, movements, onPick, onClose }: MovementPickerProps) {
  const [query, setQuery] = useState('');
  const matches = movements.filter(({ name }) =>
    name.toLowerCase().includes(query.trim().toLowerCase()),
  );

  function handlePick(movement: Movement) {
    onPick(movement);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <TextField label="Search movements" autoCorrect={false} value={query} onChange={setQuery} />
      <Column>
        {matches.map((movement) => (
          <ListRow key={movement.id} title={movement.name} onPress={() => handlePick(movement)} />
        ))}
      </Column>
      {matches.length === 0 ? (
        <Text color="muted">No movement matches. Try a shorter word.</Text>
      ) : null}
    </Sheet>
  );
}
