import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import type { Drawing } from '../../types/drawings';
import type { Figure } from '../../types/figures';
import { Card } from '../Card';
import { RichText } from '../RichText';
import { useLayout } from '../useLayout';
import { FigureContent } from './FigureContent';

const BORDER_WIDTH = 1;
const PADDING = SPACING.md;

type Props = { figure: Figure; getDrawing: (drawingId: string) => Drawing | undefined };

export const FigureCard = memo(function FigureCard({ figure, getDrawing }: Props): ReactElement {
  const { maxWidth } = useLayout().columnStyle;
  const windowWidth = useWindowDimensions().width;
  const columnWidth = Math.min(windowWidth, typeof maxWidth === 'number' ? maxWidth : windowWidth);
  // The estimate is exact for a card that fills the screen's column, so the first frame stays put.
  const [width, setWidth] = useState(
    Math.floor(columnWidth - (SCREEN_MARGIN + BORDER_WIDTH + PADDING) * 2),
  );

  return (
    <Card style={styles.card}>
      <View
        testID="figure-content"
        onLayout={({ nativeEvent: { layout } }) => {
          // A hidden screen reports a width of zero.
          if (layout.width >= 1) {
            setWidth(Math.floor(layout.width));
          }
        }}
      >
        <FigureContent figure={figure} getDrawing={getDrawing} width={width} />
      </View>
      {figure.caption !== undefined && (
        <RichText preset="secondary" colour="textMuted" align="center">
          {figure.caption}
        </RichText>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', padding: PADDING },
});
