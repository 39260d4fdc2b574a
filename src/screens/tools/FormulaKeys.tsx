import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { KeyRow, type KeyDefinition } from '../../components/KeyRow';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';

type Key = KeyDefinition<string>;

/** The width of the widest symbol, X²⁺, with its margins, at 100% text. */
const MAX_SYMBOL_WIDTH = 40;
const DIGIT_KEYS: Key[] = [...'1234567890'].map(digit => ({
  value: digit,
  symbol: digit,
  label: digit,
}));
const BRACKET_KEYS: Key[] = [
  { value: '(', symbol: '(', label: 'Open bracket' },
  { value: ')', symbol: ')', label: 'Close bracket' },
];
const CHARGE_KEYS: Key[] = [
  { value: '⁺', symbol: 'X⁺', label: 'Charge 1 plus' },
  { value: '⁻', symbol: 'X⁻', label: 'Charge 1 minus' },
  { value: '²⁺', symbol: 'X²⁺', label: 'Charge 2 plus' },
  { value: '²⁻', symbol: 'X²⁻', label: 'Charge 2 minus' },
  { value: '³⁺', symbol: 'X³⁺', label: 'Charge 3 plus' },
];
const EQUATION_KEYS: Key[] = [
  { value: ' + ', symbol: '+', label: 'Plus' },
  { value: ' → ', symbol: '→', label: 'Arrow' },
  ...BRACKET_KEYS,
  ...CHARGE_KEYS,
  { value: ' ⇌ ', symbol: '⇌', label: 'Reversible arrow' },
];
const SINGLE_FORMULA_KEYS: Key[] = [
  ...BRACKET_KEYS,
  { value: '·', symbol: '·', label: 'Hydrate dot' },
  ...CHARGE_KEYS,
  { value: '[', symbol: '[', label: 'Open square bracket' },
  { value: ']', symbol: ']', label: 'Close square bracket' },
];

type Props = {
  text: string;
  /** Leaves out the plus sign and the arrows. */
  isSingleFormula?: boolean;
  /** Where a key inserts its characters. The default is the end of `text`. */
  cursorIndex?: number;
  onTextChange(text: string): void;
};

/** Two rows that scroll sideways, so that they fit above the keyboard of a small phone. */
export function FormulaKeys({
  text,
  isSingleFormula,
  cursorIndex,
  onTextChange,
}: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const keyWidth = Math.max(MIN_TOUCH_SIZE, MAX_SYMBOL_WIDTH * fontScale);

  function insertCharacters(characters: string): void {
    const index = cursorIndex ?? text.length;
    onTextChange(text.slice(0, index) + characters + text.slice(index));
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={[
        styles.rows,
        { minWidth: DIGIT_KEYS.length * (keyWidth + SPACING.xs) },
      ]}
    >
      <KeyRow keys={DIGIT_KEYS} onKeyPress={insertCharacters} />
      <KeyRow
        keys={isSingleFormula ? SINGLE_FORMULA_KEYS : EQUATION_KEYS}
        onKeyPress={insertCharacters}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  rows: {
    flexGrow: 1,
    flexDirection: 'column',
    gap: SPACING.xs,
  },
});
