import { memo, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { applyOpacity, TOPIC_COLOURS } from '../theme/colours';
import { useTheme } from '../theme/theme';
import type { Topic, TopicId } from '../types/course';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnimatedNumber } from './useAnimatedNumber';

const TOPIC_ICONS: Record<TopicId, IconName> = {
  'atomic-structure': 'atom',
  bonding: 'molecule',
  quantitative: 'scale-balance',
  'chemical-changes': 'flask',
  energy: 'fire',
  rates: 'speedometer',
  organic: 'hexagon-multiple-outline',
  analysis: 'test-tube',
  atmosphere: 'weather-partly-cloudy',
  resources: 'recycle',
};

const LARGE_TILE_SIZE = 64;

type Props = { topic: Topic; masteryPct?: number; size?: number };

/** The topic's icon in a tile that fills with liquid as mastery rises. */
export const TopicTile = memo(function TopicTile({
  topic,
  masteryPct = 0,
  size = 50,
}: Props): ReactElement {
  const { colours } = useTheme();
  const colourName = TOPIC_COLOURS[topic.id];
  const colour = colours[colourName];
  const translateY = useAnimatedNumber(size * (1 - masteryPct / 100), { durationMs: 700 });
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.26,
          backgroundColor: applyOpacity(colour, 0.08),
          borderColor: applyOpacity(colour, 0.35),
        },
      ]}
    >
      {masteryPct > 0 && (
        <Animated.View style={[styles.liquid, { transform: [{ translateY }] }]}>
          <Svg width={size} height={size} viewBox="0 0 100 100">
            <Path d="M0 4Q25 -3 50 4T100 4V100H0Z" fill={colour} fillOpacity={0.22} />
          </Svg>
        </Animated.View>
      )}
      <Icon name={TOPIC_ICONS[topic.id]} colour={colourName} size={size * 0.48} />
      <Text
        preset="captionLabel"
        allowFontScaling={false}
        style={[styles.order, size >= LARGE_TILE_SIZE ? styles.largeOrder : styles.smallOrder]}
      >
        {topic.order}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 4,
    paddingLeft: 2,
    borderWidth: 1,
    overflow: 'hidden',
  },
  liquid: { position: 'absolute', top: 0, left: 0 },
  order: { position: 'absolute' },
  smallOrder: { top: 2, left: 5, fontSize: 10, lineHeight: 14 },
  largeOrder: { top: 6, left: 9, fontSize: 14, lineHeight: 18 },
});
