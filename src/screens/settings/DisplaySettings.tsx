import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceChips } from '../../components/ChoiceChips';
import { ListCard } from '../../components/ListCard';
import { OptionalIconTile } from '../../components/OptionalIconTile';
import { Row } from '../../components/Row';
import { RowLabel } from '../../components/RowLabel';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { SwitchRow } from '../../components/SwitchRow';
import { formatResult } from '../../helpers/numbers/formatResult';
import { formatQuantity } from '../../helpers/units/formatQuantity';
import { useAppDispatch, useAppSelector } from '../../providers/StoreProvider';
import { changeSettings } from '../../store/settingsSlice';
import { SPACING } from '../../theme/metrics';

const DECIMAL_PLACE_CHOICES = ([2, 3, 4] as const).map(value => ({
  value,
  label: `${value} places`,
}));

/** The amount in 10 g of carbon dioxide, which is inexact at every choice. */
const EXAMPLE_MOLES = 10 / 44;

export function DisplaySettings(): ReactElement {
  const dispatch = useAppDispatch();
  const { presentationMode, displayDp } = useAppSelector(state => state.settings);
  return (
    <Section isMinor title="Display">
      <ListCard>
        <SwitchRow
          isInCard
          title="Presentation mode"
          subtitle="For a projector: larger text, working step by step and no rewards"
          leading={<OptionalIconTile icon="presentation" colour="violet" />}
          isOn={presentationMode}
          onChange={isOn => dispatch(changeSettings({ presentationMode: isOn }))}
        />
        <Stack gap="md" style={styles.decimalPlaces}>
          <Row gap="md">
            <RowLabel
              title="Decimal places"
              subtitle={`Coaches show ${formatQuantity(formatResult(EXAMPLE_MOLES, displayDp), 'mol')}`}
              leading={<OptionalIconTile icon="decimal" colour="teal" />}
            />
          </Row>
          <ChoiceChips
            label="Decimal places"
            layout="fill"
            choices={DECIMAL_PLACE_CHOICES}
            value={displayDp}
            onChange={value => dispatch(changeSettings({ displayDp: value }))}
          />
        </Stack>
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ decimalPlaces: { padding: SPACING.lg } });
