import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../theme/metrics';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { Row } from './Row';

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
  const chips = choices.map(choice => (
    <Chip
      key={choice.value}
      role="radio"
      label={choice.label}
      isSelected={choice.value === value}
      grows={layout === 'fill'}
      onPress={() => onChange(choice.value)}
    />
  ));
  if (layout !== 'scroll') {
    return (
      <ChipRow role="radiogroup" aria-label={label}>
        {chips}
      </ChipRow>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row role="radiogroup" aria-label={label} style={styles.scrolledRow}>
        {chips}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -SPACING.xs },
  scrolledRow: { paddingHorizontal: SCREEN_MARGIN },
});
