import { memo, useDeferredValue, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Stack } from '../../../components/Stack';
import { MAX_FONT_SCALE } from '../../../components/Text';
import { useLayout } from '../../../components/useLayout';
import { COLUMN_COUNT, getCellWidth } from '../../../helpers/periodicTable/tableLayout';
import { SCREEN_MARGIN, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import type { ChemicalElement } from '../../../types/elements';
import { TableGrid } from './TableGrid';
import { TableNotes } from './TableNotes';

const FIRST_FRAME_COLUMN_COUNT = 2;
const SHORTCUTS = [
  { label: 'Groups 1–2', columnIndex: 0 },
  { label: 'Middle', columnIndex: 7 },
  { label: 'Groups 3–0', columnIndex: 12 },
];

/** Without `onElementPress` the table is plain, as in the exam. */
type Props = { onElementPress: ((element: ChemicalElement) => void) | undefined };

export const TableViewport = memo(function TableViewport({ onElementPress }: Props): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { columnStyle } = useLayout(true);
  const { isMotionReduced } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const width = windowWidth - insets.left - insets.right - 2 * SCREEN_MARGIN;
  const cellWidth = getCellWidth(width, Math.min(fontScale, MAX_FONT_SCALE));
  // The other columns render in the background while the screen slides in.
  const drawnColumnCount = useDeferredValue(COLUMN_COUNT, FIRST_FRAME_COLUMN_COUNT);

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {cellWidth * COLUMN_COUNT > width && (
        <View style={columnStyle}>
          <ChipRow>
            {SHORTCUTS.map(({ label, columnIndex }) => (
              <Chip
                key={label}
                grows
                label={label}
                onPress={() =>
                  scrollRef.current?.scrollTo({
                    x: columnIndex * cellWidth,
                    animated: !isMotionReduced,
                  })
                }
              />
            ))}
          </ChipRow>
        </View>
      )}
      <ScrollView
        ref={scrollRef}
        horizontal
        persistentScrollbar
        tabIndex={0}
        style={styles.scroller}
        contentContainerStyle={styles.table}
      >
        <TableGrid
          cellWidth={cellWidth}
          drawnColumnCount={drawnColumnCount}
          onElementPress={onElementPress}
        />
      </ScrollView>
      <Stack gap="sm" style={columnStyle}>
        <TableNotes isInteractive={onElementPress !== undefined} />
      </Stack>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  scroller: { flexGrow: 0 },
  table: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
  },
});
