import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's slice of a bordered card, so that a virtualised list looks like a `ListCard`. */
export function ListSegment({ isFirst, isLast, children }: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colours.surface, borderColor: colours.border },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <View style={[styles.separator, { backgroundColor: colours.border }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  separator: { height: 1, marginHorizontal: SPACING.lg },
});
