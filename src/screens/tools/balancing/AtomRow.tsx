import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { formatTotal, getQuantityName } from '../../../helpers/coaches/balancing/quantityWording';
import { listIndexes } from '../../../helpers/figures/geometry';
import type { ColourName } from '../../../theme/colours';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import type { ConservedQuantity, TallyRow } from '../../../types/chemistry';

export const QUANTITY_COLUMN_WIDTH = 44;
const MAX_LARGE_DOT_COUNT = 8;
const MAX_DOT_COUNT = 24;

/** Follows the colours of molecular model kits. */
const ATOM_COLOURS: Partial<Record<ConservedQuantity, ColourName>> = {
  H: 'inputBorder',
  C: 'text',
  N: 'blue',
  O: 'error',
  S: 'star',
  Cl: 'green',
  Br: 'brown',
  Fe: 'orange',
  Cu: 'orange',
};

export const AtomRow = memo(function AtomRow({
  quantity,
  reactantTotal,
  productTotal,
}: TallyRow): ReactElement {
  const { colours, textScale } = useTheme();
  const isMatched = reactantTotal === productTotal;
  const isCharge = quantity === 'charge';
  const largerTotal = Math.max(reactantTotal, productTotal);
  const hasDots = !isCharge && largerTotal <= MAX_DOT_COUNT;
  const dotSize = (largerTotal <= MAX_LARGE_DOT_COUNT ? 12 : 6) * textScale;
  const dotStyle = {
    width: dotSize,
    height: dotSize,
    borderRadius: dotSize / 2,
    backgroundColor: colours[ATOM_COLOURS[quantity] ?? 'violet'],
  };

  const renderSide = (total: number, flexDirection: 'row' | 'row-reverse'): ReactElement => (
    <View style={[styles.side, { flexDirection }]}>
      <Text preset="label">{formatTotal(quantity, total)}</Text>
      <View style={[styles.dots, { flexDirection }]}>
        {hasDots && listIndexes(total).map(index => <View key={index} style={dotStyle} />)}
      </View>
    </View>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`${getQuantityName(quantity)}: ${formatTotal(quantity, reactantTotal)} in the reactants, ${formatTotal(quantity, productTotal)} in the products, ${isMatched ? 'matches' : 'does not match'}`}
      style={[styles.row, !isMatched && { backgroundColor: colours.warningSurface }]}
    >
      <Text preset={isCharge ? 'secondaryLabel' : 'label'} style={styles.quantity}>
        {isCharge ? 'Charge' : quantity}
      </Text>
      {renderSide(reactantTotal, 'row-reverse')}
      <Icon
        name={isMatched ? 'check-circle' : 'not-equal-variant'}
        colour={isMatched ? 'success' : 'warning'}
        size={20 * textScale}
      />
      {renderSide(productTotal, 'row')}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
    paddingLeft: QUANTITY_COLUMN_WIDTH,
    borderRadius: RADII.control,
  },
  // Out of the flow, so that the longer label of the charge row does not shift its totals.
  quantity: { position: 'absolute', left: SPACING.md },
  side: { flex: 1, alignItems: 'center', gap: 6 },
  dots: { flex: 1, flexWrap: 'wrap', gap: 2 },
});
