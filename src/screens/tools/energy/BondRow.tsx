import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import {
  getCountName,
  getEnergyName,
  getUnknownBond,
  removeBond,
} from '../../../helpers/coaches/energy/energyForm';
import { CONTROL_HEIGHT, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import type { BondSide } from '../../../types/energy';
import { EnergyInput } from './EnergyInput';
import { EnergyIssueMessage } from './EnergyIssueMessage';
import type { EnergyEditor } from './useEnergyEditor';

/** Above this font scale, the bond's name needs a line of its own. */
const MAX_SINGLE_LINE_FONT_SCALE = 1.2;
const MIN_NAME_WIDTH = 64;

type Props = { editor: EnergyEditor; side: BondSide; bond: string; hasHeadings: boolean };

export function BondRow({ editor, side, bond, hasHeadings }: Props): ReactElement {
  const { form } = editor;
  const { textScale } = useTheme();
  const isSingleLine = useWindowDimensions().fontScale <= MAX_SINGLE_LINE_FONT_SCALE;
  const countName = getCountName(bond, side);
  const energyName = getEnergyName(bond);
  // A bond on both sides has one energy, so its message appears under the first row only.
  const hasEnergyMessage = side === 'broken' || !form.bonds.broken.includes(bond);

  const renderHeading = (text: string): ReactElement | false =>
    (hasHeadings || !isSingleLine) && (
      <Text aria-hidden preset="caption" colour="textMuted">
        {text}
      </Text>
    );
  const bondName = (
    <Stack fills style={[styles.cell, { minWidth: MIN_NAME_WIDTH * textScale }]}>
      <Text preset="equation" numberOfLines={1}>
        {bond}
      </Text>
    </Stack>
  );
  const removeButton = (
    <Stack style={[styles.cell, styles.remove]}>
      <IconButton
        icon="close"
        size={20}
        colour="textMuted"
        label={`Remove ${bond} from bonds ${side}`}
        onPress={() => editor.setForm(removeBond(form, side, bond))}
      />
    </Stack>
  );
  const fields = (
    <>
      <Stack gap="xs" fills>
        {renderHeading('Number')}
        <EnergyInput
          editor={editor}
          name={countName}
          label={`Number of ${bond} bonds ${side}`}
          isLabelHidden
        />
      </Stack>
      <Stack gap="xs" style={styles.energy}>
        {renderHeading('kJ/mol each')}
        {bond === getUnknownBond(form) ? (
          <Stack style={[styles.cell, styles.unknown]}>
            <Text preset="equation" colour="primary" aria-label={`${bond} bond energy: unknown, X`}>
              X
            </Text>
          </Stack>
        ) : (
          <EnergyInput
            editor={editor}
            name={energyName}
            label={`Energy of each ${bond} bond ${side}`}
            isLabelHidden
          />
        )}
      </Stack>
    </>
  );
  return (
    <Stack gap="xs">
      <Row align="flex-end">
        {bondName}
        {isSingleLine && fields}
        {removeButton}
      </Row>
      {!isSingleLine && <Row align="flex-end">{fields}</Row>}
      <EnergyIssueMessage editor={editor} name={countName} />
      {hasEnergyMessage && <EnergyIssueMessage editor={editor} name={energyName} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: CONTROL_HEIGHT, justifyContent: 'center' },
  energy: { flex: 1.4 },
  unknown: { paddingLeft: SPACING.lg },
  remove: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
});
