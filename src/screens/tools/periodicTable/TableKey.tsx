import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { BASE_CELL_WIDTH } from '../../../helpers/periodicTable/tableLayout';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import { BASE_CELL_HEIGHT } from './ElementCell';

const BASE_KEY_WIDTH = BASE_CELL_WIDTH * 3.6;
const LINES = [
  { example: '7', meaning: 'relative atomic mass' },
  { example: 'Li', meaning: 'symbol' },
  { example: 'lithium', meaning: 'name' },
  { example: '3', meaning: 'atomic (proton) number' },
];

/** Explains the lines of a cell. It fills the start of period 1, which has no elements there. */
export function TableKey({ scale }: { scale: number }): ReactElement {
  const { colours } = useTheme();
  const height = BASE_CELL_HEIGHT * scale;
  const textStyle = { fontSize: 12 * scale, lineHeight: 16 * scale };
  return (
    <View
      style={[
        styles.key,
        { width: BASE_KEY_WIDTH * scale, height, backgroundColor: colours.surfaceMuted },
      ]}
    >
      {LINES.map(({ example, meaning }) => (
        <View key={meaning} accessible style={styles.line}>
          <Text
            preset="secondaryLabel"
            align="center"
            allowFontScaling={false}
            style={[textStyle, { width: BASE_CELL_WIDTH * scale }]}
          >
            {example}
          </Text>
          <Text preset="caption" colour="textMuted" allowFontScaling={false} style={textStyle}>
            {meaning}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { position: 'absolute', justifyContent: 'center', borderRadius: RADII.small },
  line: { flexDirection: 'row', gap: SPACING.sm },
});
