import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/use-announcement';
import { Column } from './Column';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

/** The label, hint and error around one input. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }) {
  useAnnouncement(errorMessage ? `${label}: ${errorMessage}` : null);
  const note = errorMessage ?? hint;
  return (
    <Column gap="xs">
      <Text variant="label" color="muted">
        {label}
      </Text>
      {children}
      {note ? (
        <Text
          role={errorMessage ? 'alert' : undefined}
          variant="small"
          color={errorMessage ? 'redText' : 'muted'}
        >
          {note}
        </Text>
      ) : null}
    </Column>
  );
}
