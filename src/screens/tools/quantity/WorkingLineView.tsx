import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../components/useLayout';
import { formatWorkingLine } from '../../../helpers/coaches/quantity/workingLines';
import { formatForSpeech } from '../../../helpers/text/getSpokenText';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import type { TextPresetName } from '../../../theme/typography';
import type { Expression, Operand, WorkingLine } from '../../../types/quantityCoach';

const OPERAND_COLOURS = { left: 'blue', right: 'pink' } as const;

function useWorkingPreset(): TextPresetName {
  return useLayout().isNarrow ? 'label' : 'equation';
}

type ProductProps = { factors: Operand[]; isInFraction?: boolean };

function Product({ factors, isInFraction }: ProductProps): ReactElement {
  const preset = useWorkingPreset();
  return (
    <Text preset={preset} align="center" style={isInFraction ? styles.fractionPart : styles.shrink}>
      {factors.map(({ text, position }, index) => (
        <Fragment key={index}>
          {index > 0 && ' × '}
          <Text preset={preset} colour={position && OPERAND_COLOURS[position]}>
            {text}
          </Text>
        </Fragment>
      ))}
    </Text>
  );
}

function ExpressionView({ factors, divisor }: Expression): ReactElement {
  const { colours } = useTheme();
  if (!divisor) {
    return <Product factors={factors} />;
  }
  return (
    <Stack style={styles.shrink}>
      <Product factors={factors} isInFraction />
      <View style={[styles.fractionBar, { backgroundColor: colours.text }]} />
      <Product factors={[divisor]} isInFraction />
    </Stack>
  );
}

/** Sets a line of working with stacked fractions. It wraps before an equals sign. */
export function WorkingLineView({ line }: { line: WorkingLine }): ReactElement {
  const preset = useWorkingPreset();
  const text = formatWorkingLine(line);
  return (
    <Row accessible role="img" aria-label={formatForSpeech(text)} justify="center" wraps>
      {line.map((expression, index) => (
        <Row key={index} style={styles.term}>
          {index > 0 && <Text preset={preset}>=</Text>}
          <ExpressionView {...expression} />
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  term: { maxWidth: '100%' },
  shrink: { flexShrink: 1 },
  fractionPart: { paddingHorizontal: SPACING.xs },
  fractionBar: { height: 2, borderRadius: 1 },
});
