import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { applyOpacity } from '../../theme/colours';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

const INITIAL_CELL_WIDTH = 56;
/** The font size as a fraction of the cell width, at which W, the widest character, still fits. */
const FONT_SIZE_RATIO = 0.92;
const LINE_HEIGHT_RATIO = 1.25;

/** Shows `code` as large as the screen allows: on one line in landscape, and on two in portrait. */
export function CodeBoard({ code }: { code: string }): ReactElement {
  const { colours } = useTheme();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const [cellWidth, setCellWidth] = useState(INITIAL_CELL_WIDTH);
  const font = { fontSize: cellWidth * FONT_SIZE_RATIO, lineHeight: cellWidth * LINE_HEIGHT_RATIO };
  const backgroundColor = applyOpacity(colours.onHero, 0.08);
  return (
    <Card colour="hero" style={styles.card}>
      <Text preset={isLandscape ? 'subtitle' : 'label'} colour="onHero" align="center">
        {'In Limewater, open Practice and tap “Enter\u00A0a\u00A0code”'}
      </Text>
      <View
        accessible
        role="img"
        aria-label={`Class code ${[...code.replace('-', '')].join(' ')}`}
        style={isLandscape ? styles.oneLine : styles.twoLines}
      >
        {code.split('-').map((group, groupIndex) => (
          <View key={groupIndex} style={[styles.group, isLandscape && styles.fill]}>
            {[...group].map((character, index) => (
              <View
                key={index}
                onLayout={event => setCellWidth(Math.floor(event.nativeEvent.layout.width))}
                style={[styles.cell, { backgroundColor }]}
              >
                <Text
                  preset="result"
                  colour="accent"
                  align="center"
                  allowFontScaling={false}
                  style={font}
                >
                  {character}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
  oneLine: { flexDirection: 'row', gap: SPACING.xxxl },
  twoLines: { gap: SPACING.sm },
  group: { flexDirection: 'row', gap: SPACING.xs },
  fill: { flex: 1 },
  cell: { flex: 1, borderRadius: RADII.control, overflow: 'hidden' },
});
