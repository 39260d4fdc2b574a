import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { StatusCounts } from '../types/checklist';
import { STATUS_APPEARANCE, STATUS_ORDER } from './statusAppearance';

/** One segment for each section. Decorative: the text beside it gives the counts. */
export function ChecklistBar({ counts }: { counts: StatusCounts }): ReactElement {
  const { colours } = useTheme();
  return (
    <View aria-hidden style={styles.bar}>
      {STATUS_ORDER.flatMap(status =>
        Array.from({ length: counts[status] }, (_, index) => (
          <View
            key={`${status}-${index}`}
            style={[styles.segment, { backgroundColor: colours[STATUS_APPEARANCE[status].fill] }]}
          />
        )),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, marginVertical: SPACING.xs },
  segment: { flex: 1, height: SPACING.sm, borderRadius: RADII.pill },
});
