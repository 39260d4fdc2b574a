import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../theme/metrics';

/** Wraps chips, and cancels the part of their touch targets that lies outside the pills. */
export function ChipRow(viewProps: Omit<ViewProps, 'style'>): ReactElement {
  return <View {...viewProps} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
});
