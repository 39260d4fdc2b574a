import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { RichText } from '../../components/RichText';
import { Row } from '../../components/Row';
import { useLayout } from '../../components/useLayout';
import { splitEquation } from '../../helpers/notes/splitEquation';
import { formatForSpeech } from '../../helpers/text/getSpokenText';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

/** An equation with a longer side is set smaller, so that it wraps less. */
const MAX_LARGE_SIDE_LENGTH = 30;
const SPACE_WIDTH_EM = 0.28;

/** Shows each line of `text` as an equation, which wraps between its sides before it wraps in one. */
export function EquationBox({ text }: { text: string }): ReactElement {
  const { textPresets } = useTheme();
  const { isNarrow } = useLayout();
  const lines = text.split('\n').filter(Boolean);
  const hasLongSide = lines
    .flatMap(splitEquation)
    .some(side => side.length > MAX_LARGE_SIDE_LENGTH);
  const preset = isNarrow || hasLongSide ? 'label' : 'equation';
  const gapStyle = { rowGap: 0, columnGap: textPresets[preset].fontSize * SPACE_WIDTH_EM };
  return (
    <Card colour="surfaceMuted" style={styles.box}>
      {lines.map(line => (
        <Row
          key={line}
          accessible
          role="group"
          aria-label={formatForSpeech(line)}
          wraps
          justify="center"
          style={gapStyle}
        >
          {splitEquation(line).map((side, index) => (
            <RichText key={index} preset={preset} align="center" style={styles.side}>
              {side}
            </RichText>
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  box: { padding: SPACING.md, borderRadius: RADII.control },
  side: { flexShrink: 1 },
});
