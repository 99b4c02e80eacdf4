import type { ProgramSummary } from '@muster/core/catalogue/program';
import { Badge } from '../../components/ui/Badge';
import { Column } from '../../components/ui/Column';
import { OptionCard } from '../../components/ui/OptionCard';
import { formatProgramLength } from '../programs/descriptions';
import { MissingDownloadState } from '../programs/MissingDownloadState';

interface ProgramStepProps {
  /** The recommended program first. */
  programs: readonly ProgramSummary[];
  selectedId: string | undefined;
  onSelect: (programId: string) => void;
}

export function ProgramStep({ programs, selectedId, onSelect }: ProgramStepProps) {
  if (programs.length === 0) return <MissingDownloadState subject="the programs" />;

  return (
    <Column role="radiogroup" aria-label="Program" gap="sm">
      {programs.map((program, index) => {
        const { id, title, summary } = program;
        const facts = formatProgramLength(program);
        return (
          <OptionCard
            key={id}
            title={title}
            subtitle={id === selectedId ? `${facts}\n${summary}` : facts}
            badge={index === 0 ? <Badge label="Recommended" tone="accent" /> : null}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        );
      })}
    </Column>
  );
}
