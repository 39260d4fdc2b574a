import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { createParticleScene } from '../../../helpers/coaches/rates/createParticleScene';
import { BOX_HEIGHT, BOX_WIDTH } from '../../../helpers/coaches/rates/particleBox';
import { getLevelText } from '../../../helpers/coaches/rates/rateFactors';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import type { RateConditions } from '../../../types/rates';
import { Particle } from './Particle';
import { ParticleKey } from './ParticleKey';
import { SolidPieces } from './SolidPieces';
import { useLoopClock } from './useLoopClock';

const BASELINE_CYCLE_MS = 16000;

export const ParticleBox = memo(function ParticleBox({
  conditions,
}: {
  conditions: RateConditions;
}): ReactElement {
  const { colours } = useTheme();
  // The window's height limits the width, so that the whole box fits a phone in landscape.
  const { height: maxWidth } = useWindowDimensions();
  const [width, setWidth] = useState<number>();
  const { paths, relativeSpeed } = useMemo(() => createParticleScene(conditions), [conditions]);
  const clock = useLoopClock(BASELINE_CYCLE_MS / relativeSpeed);
  const solidName = getLevelText('surfaceArea', conditions.surfaceArea).toLowerCase();
  return (
    <View style={[styles.frame, { maxWidth, backgroundColor: colours.hero }]}>
      <View
        accessible
        role="img"
        aria-label={`${paths.length} acid particles collide with the ${solidName}. Most bounce off, and some react.`}
        onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}
        style={styles.box}
      >
        {width !== undefined && <SolidPieces surfaceAreaIndex={conditions.surfaceArea} />}
        {width !== undefined &&
          paths.map((path, index) => (
            <Particle
              key={index}
              path={path}
              clock={clock}
              scale={width / BOX_WIDTH}
              relativeSpeed={relativeSpeed}
            />
          ))}
      </View>
      <ParticleKey />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignSelf: 'center',
    padding: SPACING.sm,
    gap: SPACING.xs,
    borderRadius: RADII.hero,
    overflow: 'hidden',
  },
  box: { aspectRatio: BOX_WIDTH / BOX_HEIGHT },
});
