import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NumberField } from '../../../components/NumberField';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { UnitPicker } from '../../../components/UnitPicker';
import { useLayout } from '../../../components/useLayout';
import { FIELDS } from '../../../helpers/coaches/quantity/fields';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import type { FieldState } from '../../../types/quantityCoach';
import { FieldNotes } from './FieldNotes';
import { useFieldFeedback } from './useFieldFeedback';
import type { QuantityEditor } from './useQuantityEditor';

/** A longer formula needs the whole field, and its sum is still shown below. */
const MAX_LENGTH_BESIDE_TOTAL = 5;
const MIN_WIDTH = 160;
const MIN_WIDTH_WITH_LONG_UNIT = 220;

type Props = { state: FieldState; speciesText?: string; editor: QuantityEditor };

function FieldTrailing({ state, editor }: Props): ReactElement | null {
  const { field, unit, formula, value, text } = state;
  if (field.units.length > 1) {
    return (
      <UnitPicker
        label={`${field.label} unit`}
        units={field.units}
        unit={unit}
        onUnitChange={newUnit => editor.changeField(state, { unit: newUnit })}
      />
    );
  }
  const suffix = formula && text.length <= MAX_LENGTH_BESIDE_TOTAL ? `= ${value}` : unit;
  return suffix ? (
    <Text preset="secondaryLabel" colour="textMuted" style={styles.suffix}>
      {suffix}
    </Text>
  ) : null;
}

/** One known quantity, with its unit, its realism check and, for a formula, its sum. */
export function QuantityField({ state, speciesText, editor }: Props): ReactElement {
  const { textScale } = useTheme();
  const { isNarrow } = useLayout();
  const feedback = useFieldFeedback(state, editor);
  const { field, text, formula } = state;
  const isFormulaMass = field === FIELDS.relativeFormulaMass;
  const minWidth = field.name === FIELDS.concentration.name ? MIN_WIDTH_WITH_LONG_UNIT : MIN_WIDTH;
  return (
    <Stack gap="sm" style={[styles.field, { flexBasis: isNarrow ? '100%' : minWidth * textScale }]}>
      <NumberField
        label={speciesText ? `${field.label} of ${speciesText}` : field.label}
        value={text}
        tone={feedback.tone}
        inputMode={isFormulaMass ? 'text' : 'decimal'}
        autoCapitalize="none"
        spellCheck={false}
        trailing={<FieldTrailing state={state} editor={editor} />}
        onChangeText={newText => editor.changeField(state, { text: newText })}
        onFocus={() => editor.activateField(field.name)}
      />
      {formula && (
        <Text preset="secondary" colour="textMuted" align="right">
          {`${formula.formulaText}: ${formula.massSum}`}
        </Text>
      )}
      <FieldNotes state={state} feedback={feedback} editor={editor} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1 },
  suffix: { paddingRight: SPACING.sm },
});
