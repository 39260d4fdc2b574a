import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_COLUMN_WIDTH, RADII, SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { Drawing } from '../../types/drawings';
import type { Figure } from '../../types/figures';
import { Text } from '../Text';
import { FigurePicture } from './FigurePicture';
import { TableFigure } from './TableFigure';

const BORDER_WIDTH = 1;
const PADDING = SPACING.md;

type Props = { figure: Figure; getDrawing: (drawingId: string) => Drawing | undefined };

export const FigureCard = memo(function FigureCard({ figure, getDrawing }: Props): ReactElement {
  const { colours, isPresenting } = useTheme();
  const columnWidth = useWindowDimensions().width - SCREEN_MARGIN * 2;
  // The estimate is exact for a card that fills the screen's column, so the first frame stays put.
  const estimatedCardWidth = isPresenting ? columnWidth : Math.min(columnWidth, MAX_COLUMN_WIDTH);
  const [width, setWidth] = useState(Math.floor(estimatedCardWidth - (PADDING + BORDER_WIDTH) * 2));

  return (
    <View style={[styles.card, { backgroundColor: colours.surface, borderColor: colours.border }]}>
      <View
        testID="figure-content"
        onLayout={({ nativeEvent: { layout } }) => {
          // A hidden screen reports a width of zero.
          if (layout.width >= 1) {
            setWidth(Math.floor(layout.width));
          }
        }}
      >
        {figure.kind === 'table' ? (
          <TableFigure figure={figure} width={width} />
        ) : (
          <View accessible role="img" aria-label={figure.description} style={styles.picture}>
            <FigurePicture figure={figure} getDrawing={getDrawing} width={width} />
          </View>
        )}
      </View>
      {figure.caption !== undefined && (
        <Text preset="secondary" colour="textMuted" align="center">
          {figure.caption}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.card,
    padding: PADDING,
    gap: SPACING.sm,
  },
  picture: { alignItems: 'center', paddingVertical: SPACING.xs },
});
