import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { SPACING } from '../theme/metrics';
import { Row } from './Row';

/** Wraps chips, and cancels the part of their touch targets that lies outside the pills. */
export function ChipRow(viewProps: Omit<ViewProps, 'style'>): ReactElement {
  return <Row wraps {...viewProps} style={styles.row} />;
}

const styles = StyleSheet.create({ row: { rowGap: 0, marginVertical: -SPACING.xs } });
