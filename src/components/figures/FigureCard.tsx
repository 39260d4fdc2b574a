import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { Drawing } from '../../types/drawings';
import type { Figure } from '../../types/figures';
import { Text } from '../Text';

const BORDER_WIDTH = 1;
const PADDING = SPACING.md;

type Props = { figure: Figure; getDrawing: (drawingId: string) => Drawing | undefined };

export const FigureCard = memo(function FigureCard({ figure }: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colours.surface, borderColor: colours.border }]}>
      <View accessible role="img" aria-label={figure.description} />
      {figure.caption !== undefined && (
        <Text preset="secondary" colour="textMuted" align="center">
          {figure.caption}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderWidth: BORDER_WIDTH, borderRadius: RADII.card, padding: PADDING, gap: SPACING.sm },
});
