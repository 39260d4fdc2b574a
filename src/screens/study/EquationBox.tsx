import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { RichText } from '../../components/RichText';
import { RADII, SPACING } from '../../theme/metrics';

/** Longer equations are set smaller, so that they wrap less. */
const MAX_LARGE_LINE_LENGTH = 28;

/** Shows each line of `text` as an equation. */
export function EquationBox({ text }: { text: string }): ReactElement {
  const lines = text.split('\n').filter(Boolean);
  const preset = lines.every(line => line.length <= MAX_LARGE_LINE_LENGTH) ? 'equation' : 'label';
  return (
    <Card colour="surfaceMuted" style={styles.box}>
      {lines.map(line => (
        <RichText key={line} preset={preset} align="center">
          {line}
        </RichText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ box: { padding: SPACING.md, borderRadius: RADII.control } });
