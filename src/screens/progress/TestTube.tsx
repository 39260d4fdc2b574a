import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnimatedNumber } from '../../components/useAnimatedNumber';
import { TOPIC_COLOURS } from '../../theme/colours';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { Topic } from '../../types/course';

const TUBE_HEIGHT = 136;

type Props = { topic: Topic; masteryPct: number | undefined };

export function TestTube({ topic, masteryPct }: Props): ReactElement {
  const { colours } = useTheme();
  const translateY = useAnimatedNumber(TUBE_HEIGHT * (1 - (masteryPct ?? 0) / 100), {
    initialValue: TUBE_HEIGHT,
    durationMs: 700,
  });
  return (
    <Stack fills isCentred>
      <Text preset="captionLabel" allowFontScaling={false} style={styles.label}>
        {masteryPct ?? '–'}
      </Text>
      <View style={[styles.rim, { backgroundColor: colours.inputBorder }]} />
      <View
        style={[
          styles.glass,
          { backgroundColor: colours.surfaceMuted, borderColor: colours.inputBorder },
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
      <Text preset="caption" colour="textMuted" allowFontScaling={false} style={styles.label}>
        {topic.order}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Ten labels share the width, so they keep their size. The topic rows give the values in full.
  label: { fontSize: 12, lineHeight: 16, marginVertical: SPACING.xs },
  rim: { width: '88%', maxWidth: 42, height: 1.5, borderRadius: RADII.pill },
  glass: {
    width: '70%',
    maxWidth: 34,
    height: TUBE_HEIGHT,
    marginBottom: 2,
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    overflow: 'hidden',
  },
  liquid: { height: TUBE_HEIGHT },
  bubble: { position: 'absolute', aspectRatio: 1, borderRadius: RADII.pill, opacity: 0.5 },
  upperBubble: { top: 14, left: '25%', width: 4 },
  lowerBubble: { top: 38, left: '50%', width: 6 },
});
