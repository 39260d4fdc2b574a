import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import type { Correction } from '../../types/chemistry';

type Props = { corrections: Correction[] | undefined; onTextChange(text: string): void };

/** Offers each correction of a parse error as one tap. */
export function CorrectionChips({ corrections, onTextChange }: Props): ReactElement | null {
  if (!corrections?.length) {
    return null;
  }
  return (
    <ChipRow>
      {corrections.map(({ text, label }) => (
        <Chip
          key={text}
          label={`Use ${label}`}
          icon="auto-fix"
          onPress={() => onTextChange(text)}
        />
      ))}
    </ChipRow>
  );
}
