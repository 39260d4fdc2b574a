import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { ColourName } from '../theme/colours';
import { useTheme } from '../theme/theme';
import { Icon } from './Icon';

const FADE_HEIGHT = 28;
const CHEVRON_SIZE = 20;

type Props = {
  colour: ColourName;
  /** Ends the fade with a chevron instead of a divider. */
  hasChevron?: boolean;
};

/** Fades the bottom edge of its preceding sibling into `colour`, and takes no space of its own. */
export function ScrollHint({ colour, hasChevron }: Props): ReactElement {
  const { colours } = useTheme();
  const gradientId = `fade${useId().replace(/\W/g, '')}`;
  const height = FADE_HEIGHT + (hasChevron ? CHEVRON_SIZE : 0);
  return (
    <View aria-hidden testID="scroll-hint" style={[styles.hint, { height, marginTop: -height }]}>
      <Svg width="100%" height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colours[colour]} stopOpacity={0} />
            <Stop offset={FADE_HEIGHT / height} stopColor={colours[colour]} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
      {hasChevron ? (
        <View style={styles.chevron}>
          <Icon name="chevron-down" colour="textMuted" size={CHEVRON_SIZE} />
        </View>
      ) : (
        <View style={[styles.divider, { backgroundColor: colours.border }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { justifyContent: 'flex-end', pointerEvents: 'none' },
  divider: { height: 1 },
  chevron: { alignItems: 'center' },
});
