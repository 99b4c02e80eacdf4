import type { Prescription } from '@muster/core/training/prescription';
import { useState } from 'react';
import { Column } from '../../../components/ui/Column';
import { Row } from '../../../components/ui/Row';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { TextButton } from '../../../components/ui/TextButton';

export function WorkoutNotes({ prescription: { purpose, notes } }: { prescription: Prescription }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Row>
      <Column fill>
        <Text variant="small" color="muted">
          {purpose}
        </Text>
      </Column>
      {notes ? (
        <TextButton
          label="Notes"
          accessibilityLabel="Coaching notes"
          onPress={() => setIsOpen(true)}
        />
      ) : null}
      {isOpen ? (
        <Sheet title="Coaching notes" onClose={() => setIsOpen(false)}>
          <Text>{notes}</Text>
        </Sheet>
      ) : null}
    </Row>
  );
}
