import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import {
  BASE_CELL_WIDTH,
  COLUMN_COUNT,
  listTableCells,
  PERIOD_COUNT,
} from '../../../helpers/periodicTable/tableLayout';
import type { ChemicalElement } from '../../../types/elements';
import { BASE_CELL_HEIGHT, ElementCell } from './ElementCell';
import { TableKey } from './TableKey';

const BASE_HEADING_HEIGHT = 26;

type Props = {
  cellWidth: number;
  drawnColumnCount: number;
  onElementPress: ((element: ChemicalElement) => void) | undefined;
};

export function TableGrid({ cellWidth, drawnColumnCount, onElementPress }: Props): ReactElement {
  const scale = cellWidth / BASE_CELL_WIDTH;
  const cellHeight = Math.round(BASE_CELL_HEIGHT * scale);
  const headingHeight = Math.round(BASE_HEADING_HEIGHT * scale);
  const cells = listTableCells().filter(cell => cell.columnIndex < drawnColumnCount);
  // Period 2 has one element of each group. Only Group 0 starts in period 1.
  const headings = cells.flatMap(({ element: { period, group }, columnIndex }) =>
    period === 2 ? { group, columnIndex, top: group === 0 ? 0 : cellHeight } : [],
  );

  return (
    <View
      style={{ width: cellWidth * COLUMN_COUNT, height: headingHeight + cellHeight * PERIOD_COUNT }}
    >
      {headings.map(({ group, columnIndex, top }) => (
        <Text
          key={columnIndex}
          aria-label={`Group ${group}`}
          preset="label"
          align="center"
          allowFontScaling={false}
          style={[
            styles.positioned,
            { left: columnIndex * cellWidth, top, width: cellWidth },
            { fontSize: 16 * scale, lineHeight: headingHeight },
          ]}
        >
          {group}
        </Text>
      ))}
      <TableKey scale={scale} />
      {cells.map(({ element, columnIndex, rowIndex }) => (
        <ElementCell
          key={element.symbol}
          element={element}
          left={columnIndex * cellWidth}
          top={headingHeight + rowIndex * cellHeight}
          scale={scale}
          onPress={onElementPress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  positioned: { position: 'absolute' },
});
