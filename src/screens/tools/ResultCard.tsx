import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { RichText } from '../../components/RichText';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useLayout } from '../../components/useLayout';
import { getSpokenText } from '../../helpers/text/getSpokenText';
import { preventAwkwardBreaks } from '../../helpers/text/preventAwkwardBreaks';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

/** The most characters of a value and its unit that fit on one line at full size. */
const MAX_LENGTH = 16;
const MAX_NARROW_LENGTH = 12;
const LONG_FONT_SIZE = 28;
const LONG_LINE_HEIGHT = 40;

type Props = { title: string; icon?: IconName; value: string; unit?: string; note: string };

/** A coach's answer. */
export function ResultCard({ title, icon, value, unit, note }: Props): ReactElement {
  const { textScale } = useTheme();
  const { isNarrow } = useLayout();
  const quantityText = unit ? `${value} ${unit}` : value;
  const isLong = quantityText.length > (isNarrow ? MAX_NARROW_LENGTH : MAX_LENGTH);
  useAnnouncement(`${title}: ${quantityText}`);
  return (
    <Card colour="hero" style={styles.card}>
      <Row gap="xs">
        {icon && <Icon name={icon} colour="accent" size={18} />}
        <Text preset="secondaryLabel" colour="accent" style={styles.title}>
          {title}
        </Text>
      </Row>
      <Text
        testID="result-value"
        preset="result"
        colour="onHero"
        aria-label={getSpokenText(quantityText)}
        style={
          isLong && {
            fontSize: LONG_FONT_SIZE * textScale,
            lineHeight: LONG_LINE_HEIGHT * textScale,
          }
        }
      >
        {value}
        {unit && (
          <Text preset={isLong ? 'label' : 'equation'} colour="onHero">
            {preventAwkwardBreaks(`\u00A0${unit}`)}
          </Text>
        )}
      </Text>
      <RichText preset="secondary" colour="onHeroMuted">
        {note}
      </RichText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs }, title: { flex: 1 } });
