import type { ReactElement } from 'react';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { ScrollingChipRow } from './ScrollingChipRow';

export type Choice<Value> = { value: Value; label: string };

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  /** `scroll` keeps one line that runs to the screen's edges; `fill` shares the width. */
  layout?: 'wrap' | 'scroll' | 'fill';
  onChange(value: NoInfer<Value>): void;
};

export function ChoiceChips<Value extends string | number>({
  label,
  choices,
  value,
  layout = 'wrap',
  onChange,
}: Props<Value>): ReactElement {
  const chips = choices.map(choice => ({
    role: 'radio' as const,
    label: choice.label,
    isSelected: choice.value === value,
    onPress: () => onChange(choice.value),
  }));
  return layout === 'scroll' ? (
    <ScrollingChipRow label={label} chips={chips} />
  ) : (
    <ChipRow role="radiogroup" aria-label={label}>
      {chips.map((chip, index) => (
        <Chip key={index} {...chip} grows={layout === 'fill'} />
      ))}
    </ChipRow>
  );
}
