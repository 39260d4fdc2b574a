import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitTableColumns } from '../../helpers/figures/fitTableColumns';
import { sumValues } from '../../helpers/figures/geometry';
import { formatForSpeech } from '../../helpers/text/getSpokenText';
import { preventAwkwardBreaks } from '../../helpers/text/preventAwkwardBreaks';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { TextPresetName } from '../../theme/typography';
import type { FigureOfKind } from '../../types/figures';
import { MAX_FONT_SCALE, Text } from '../Text';

type Density = { body: TextPresetName; heading: TextPresetName; cellPadding: number };

const TIGHTEST_DENSITY: Density = { body: 'caption', heading: 'captionLabel', cellPadding: 3 };
const DENSITIES: Density[] = [
  { body: 'secondary', heading: 'secondaryLabel', cellPadding: 6 },
  { body: 'secondary', heading: 'secondaryLabel', cellPadding: 4 },
  { body: 'caption', heading: 'captionLabel', cellPadding: 6 },
];

type Props = { figure: FigureOfKind<'table'>; width: number };

/** Uses smaller text if a word would otherwise be split, and scrolls sideways as a last resort. */
export function TableFigure({ figure, width }: Props): ReactElement {
  const { colours, textPresets } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const rows = [figure.columns, ...figure.rows];
  const fitColumns = ({ body, cellPadding }: Density): number[] =>
    fitTableColumns(rows, { width, fontSize: textPresets[body].fontSize * fontScale, cellPadding });
  const isOverflowing = (widths: number[]): boolean => Math.round(sumValues(widths)) > width;
  const density = DENSITIES.find(option => !isOverflowing(fitColumns(option))) ?? TIGHTEST_DENSITY;
  const columnWidths = fitColumns(density);
  const headerStyle = { backgroundColor: colours.surfaceMuted, borderRadius: RADII.small };
  const dividerStyle = { borderTopWidth: 1, borderTopColor: colours.border };

  const table = (
    <View role="table" aria-label={formatForSpeech(figure.description)}>
      {rows.map((row, rowIndex) => (
        <View
          key={rowIndex}
          role="row"
          style={[styles.row, rowIndex === 0 && headerStyle, rowIndex > 1 && dividerStyle]}
        >
          {figure.columns.map((heading, columnIndex) => {
            const text = row[columnIndex] ?? '';
            // Phone screen readers do not announce a cell's column, so its label names it.
            const label = rowIndex > 0 && heading !== '' ? `${heading}: ${text}` : text;
            return (
              <Text
                key={columnIndex}
                role={rowIndex === 0 && text !== '' ? 'columnheader' : 'cell'}
                aria-label={formatForSpeech(label)}
                preset={rowIndex === 0 || columnIndex === 0 ? density.heading : density.body}
                style={{ width: columnWidths[columnIndex], paddingHorizontal: density.cellPadding }}
              >
                {preventAwkwardBreaks(text)}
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
