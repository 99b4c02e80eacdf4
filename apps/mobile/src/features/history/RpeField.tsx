import { splitIntoChunks } from '@muster/core/lib/arrays';
import { Chip } from '../../components/ui/Chip';
import { Column } from '../../components/ui/Column';
import { Field } from '../../components/ui/Field';
import { Row } from '../../components/ui/Row';

const OPTIONS_PER_ROW = 5;

const RPE_OPTIONS = [
  'Barely any effort',
  'Very easy',
  'Easy',
  'Comfortable',
  'Steady work',
  'Fairly hard',
  'Hard',
  'Very hard',
  'Almost all you had',
  'All you had',
].map((description, index) => ({ rpe: index + 1, description }));

interface RpeFieldProps {
  value: number | null | undefined;
  onChange: (rpe: number) => void;
  errorMessage?: string;
}

/** Picks the session RPE, from 1 to 10. */
export function RpeField({ value, onChange, errorMessage }: RpeFieldProps) {
  const hint =
    RPE_OPTIONS.find(({ rpe }) => rpe === value)?.description ??
    '1 is barely any effort, and 10 is all you had.';

  return (
    <Field label="How hard was it? (RPE)" hint={hint} errorMessage={errorMessage}>
      <Column role="radiogroup" aria-label="Session RPE" gap="sm">
        {splitIntoChunks(RPE_OPTIONS, OPTIONS_PER_ROW).map((options, rowIndex) => (
          <Row key={rowIndex}>
            {options.map(({ rpe }) => (
              <Column key={rpe} fill>
                <Chip
                  role="radio"
                  label={String(rpe)}
                  accessibilityLabel={`RPE ${rpe}`}
                  isSelected={rpe === value}
                  onPress={() => onChange(rpe)}
                />
              </Column>
            ))}
          </Row>
        ))}
      </Column>
    </Field>
  );
}
