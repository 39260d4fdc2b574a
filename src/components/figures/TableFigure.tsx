import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitTableColumns } from '../../helpers/figures/fitTableColumns';
import { sumValues } from '../../helpers/figures/geometry';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { FigureOfKind } from '../../types/figures';
import { MAX_FONT_SCALE, Text } from '../Text';

const REGULAR_DENSITY = { body: 'secondary', heading: 'secondaryLabel', cellPadding: 6 } as const;
const COMPACT_DENSITY = { body: 'caption', heading: 'captionLabel', cellPadding: 3 } as const;

type Density = typeof REGULAR_DENSITY | typeof COMPACT_DENSITY;
type Props = { figure: FigureOfKind<'table'>; width: number };

/** Uses smaller text if a word would otherwise be split, and scrolls sideways as a last resort. */
export function TableFigure({ figure, width }: Props): ReactElement {
  const { colours, textPresets } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const rows = [figure.columns, ...figure.rows];
  const fitColumns = ({ body, cellPadding }: Density): number[] =>
    fitTableColumns(rows, { width, fontSize: textPresets[body].fontSize * fontScale, cellPadding });
  const isOverflowing = (widths: number[]): boolean => Math.round(sumValues(widths)) > width;
  const density = isOverflowing(fitColumns(REGULAR_DENSITY)) ? COMPACT_DENSITY : REGULAR_DENSITY;
  const columnWidths = fitColumns(density);
  const headerStyle = { backgroundColor: colours.surfaceMuted, borderRadius: RADII.small };
  const dividerStyle = { borderTopWidth: 1, borderTopColor: colours.border };

  const table = (
    <View role="table" aria-label={figure.description}>
      {rows.map((row, rowIndex) => (
        <View
          key={rowIndex}
          role="row"
          style={[styles.row, rowIndex === 0 && headerStyle, rowIndex > 1 && dividerStyle]}
        >
          {figure.columns.map((heading, columnIndex) => {
            const text = row[columnIndex] ?? '';
            // Phone screen readers do not announce a cell's column, so its label names it.
            const label = rowIndex > 0 && heading !== '' ? `${heading}: ${text}` : undefined;
            return (
              <Text
                key={columnIndex}
                role={rowIndex === 0 && text !== '' ? 'columnheader' : 'cell'}
                aria-label={label}
                preset={rowIndex === 0 || columnIndex === 0 ? density.heading : density.body}
                style={{ width: columnWidths[columnIndex], paddingHorizontal: density.cellPadding }}
              >
                {text}
              </Text>
            );
          })}
        </View>
      ))}
    </View>
  );
  return isOverflowing(columnWidths) ? (
    <ScrollView horizontal persistentScrollbar tabIndex={0}>
      {table}
    </ScrollView>
  ) : (
    table
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
});
