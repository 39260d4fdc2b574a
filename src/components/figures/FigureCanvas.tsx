import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';
import { getCanvasScales } from '../../helpers/figures/getCanvasScales';
import { formatForSpeech } from '../../helpers/text/getSpokenText';
import { SPACING } from '../../theme/metrics';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { Stack } from '../Stack';
import { MAX_FONT_SCALE, Text } from '../Text';

type Props = {
  description: string;
  /** In the coordinates of `children`. */
  canvasSize: { width: number; height: number };
  /** A margin outside `canvasSize` that is drawn but takes no space. */
  bleed?: number;
  availableWidth: number;
  /** The scale at the default text size, if `availableWidth` allows it. */
  preferredScale: number;
  children: ReactNode;
};

/**
 * SVG text ignores the system's text size, so the whole canvas is magnified instead. A canvas that
 * then exceeds `availableWidth` scrolls sideways, below a control that scales it back to fit.
 */
export function FigureCanvas({
  description,
  canvasSize,
  bleed = 0,
  availableWidth,
  preferredScale,
  children,
}: Props): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [isEnlarged, setIsEnlarged] = useState(true);
  const { fittedScale, enlargedScale } = getCanvasScales({
    maxFittedScale: availableWidth / canvasSize.width,
    preferredScale,
    fontScale,
  });
  const viewWidth = canvasSize.width + bleed * 2;
  const viewHeight = canvasSize.height + bleed * 2;

  function renderImage(scale: number, overhang: number): ReactElement {
    return (
      <View accessible role="img" aria-label={formatForSpeech(description)} style={styles.image}>
        <Svg
          width={viewWidth * scale}
          height={viewHeight * scale}
          viewBox={`${-bleed} ${-bleed} ${viewWidth} ${viewHeight}`}
          style={{ margin: -overhang * scale }}
        >
          {children}
        </Svg>
      </View>
    );
  }

  if (enlargedScale === undefined) {
    return renderImage(fittedScale, bleed);
  }
  return (
    <Stack gap="sm">
      <ChipRow>
        <Chip
          label={isEnlarged ? 'Fit to screen' : 'Enlarge'}
          icon={isEnlarged ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          onPress={() => setIsEnlarged(!isEnlarged)}
        />
      </ChipRow>
      {isEnlarged ? (
        <>
          <ScrollView horizontal persistentScrollbar tabIndex={0}>
            {renderImage(enlargedScale, 0)}
          </ScrollView>
          <Text aria-hidden preset="captionLabel" colour="primary" align="right">
            Swipe for more →
          </Text>
        </>
      ) : (
        renderImage(fittedScale, bleed)
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ image: { alignItems: 'center', paddingVertical: SPACING.xs } });
