import type { ReactElement } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnimatedNumber } from '../../components/useAnimatedNumber';
import { useLayout } from '../../components/useLayout';
import { TOPIC_COLOURS } from '../../theme/colours';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { Topic } from '../../types/course';

const TUBE_HEIGHT = 136;
const LARGE_TUBE_HEIGHT = 240;
const MIN_LARGE_WINDOW_HEIGHT = 600;

type Props = { topic: Topic; masteryPct: number | undefined };

export function TestTube({ topic, masteryPct }: Props): ReactElement {
  const { colours } = useTheme();
  const { isWide } = useLayout();
  const { height: windowHeight } = useWindowDimensions();
  const isLarge = isWide && windowHeight >= MIN_LARGE_WINDOW_HEIGHT;
  const height = isLarge ? LARGE_TUBE_HEIGHT : TUBE_HEIGHT;
  const labelStyle = [styles.label, !isLarge && styles.fixedSize];
  const translateY = useAnimatedNumber(height * (1 - (masteryPct ?? 0) / 100), {
    initialValue: height,
    durationMs: 700,
  });
  return (
    <Stack fills isCentred>
      <Text preset="captionLabel" allowFontScaling={false} style={labelStyle}>
        {masteryPct ?? '–'}
      </Text>
      <View style={[styles.rim, { backgroundColor: colours.inputBorder }]} />
      <View
        style={[
          styles.glass,
          { height, backgroundColor: colours.surfaceMuted, borderColor: colours.inputBorder },
        ]}
      >
        <Animated.View
          style={[
            styles.liquid,
            { backgroundColor: colours[TOPIC_COLOURS[topic.id]], transform: [{ translateY }] },
          ]}
        >
          <View style={[styles.bubble, styles.upperBubble, { backgroundColor: colours.onHero }]} />
          <View style={[styles.bubble, styles.lowerBubble, { backgroundColor: colours.onHero }]} />
        </Animated.View>
      </View>
      <Text preset="caption" colour="textMuted" allowFontScaling={false} style={labelStyle}>
        {topic.order}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { marginVertical: SPACING.xs },
  // Ten labels share a phone's width, so they cannot grow. The topic rows repeat the values.
  fixedSize: { fontSize: 12, lineHeight: 16 },
  rim: { width: '88%', maxWidth: 42, height: 1.5, borderRadius: RADII.pill },
  glass: {
    width: '70%',
    maxWidth: 34,
    marginBottom: 2,
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    overflow: 'hidden',
  },
  liquid: { flex: 1 },
  bubble: { position: 'absolute', aspectRatio: 1, borderRadius: RADII.pill, opacity: 0.5 },
  upperBubble: { top: 14, left: '25%', width: 4 },
  lowerBubble: { top: 38, left: '50%', width: 6 },
});
