import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Icon } from '../../../components/Icon';
import { NumberField } from '../../../components/NumberField';
import { RichText } from '../../../components/RichText';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import {
  createReadingField,
  formatBuretteVolume,
  MAX_RUN_COUNT,
} from '../../../helpers/coaches/quantity/buretteTable';
import { SPACING } from '../../../theme/metrics';
import type { BuretteTable, FieldState, TitrationRun } from '../../../types/quantityCoach';
import { FieldNotes } from './FieldNotes';
import { useFieldFeedback, type FieldFeedback } from './useFieldFeedback';
import type { QuantityEditor } from './useQuantityEditor';

type RunProps = { run: TitrationRun; runNumber: number; editor: QuantityEditor };

function RunRow({ run, runNumber, editor }: RunProps): ReactElement {
  const initialFeedback = useFieldFeedback(run.initial, editor);
  const finalFeedback = useFieldFeedback(run.final, editor);
  const renderReading = (
    state: FieldState,
    { tone }: FieldFeedback,
    placeholder: string,
  ): ReactElement => (
    <Stack fills>
      <NumberField
        label={state.field.label}
        isLabelHidden
        preset="label"
        placeholder={placeholder}
        value={state.text}
        tone={tone}
        onChangeText={text => editor.changeField(state, { text })}
        onFocus={() => editor.activateField(state.field.name)}
      />
    </Stack>
  );
  return (
    <Stack gap="xs">
      <Row wraps justify="space-between" style={styles.runHeading}>
        <Text preset="secondary" colour="textMuted">{`Run ${runNumber}`}</Text>
        {run.titreCm3 !== undefined && (
          <Row gap="xs" style={styles.titre}>
            {run.isConcordant && <Icon name="check-circle" colour="success" size={16} />}
            <Text
              preset="secondaryLabel"
              colour={run.isConcordant ? 'success' : 'textMuted'}
              style={styles.titre}
            >
              {`${run.isConcordant ? 'Concordant' : 'Titre'}: ${formatBuretteVolume(run.titreCm3)}\u00A0cm³`}
            </Text>
          </Row>
        )}
      </Row>
      <Row>
        {renderReading(run.initial, initialFeedback, 'Initial')}
        <Icon name="arrow-right" colour="textMuted" size={18} />
        {renderReading(run.final, finalFeedback, 'Final')}
      </Row>
      <FieldNotes state={run.initial} feedback={initialFeedback} editor={editor} />
      <FieldNotes state={run.final} feedback={finalFeedback} editor={editor} />
    </Stack>
  );
}

type Props = { table: BuretteTable; editor: QuantityEditor };

export function BuretteReadings({ table, editor }: Props): ReactElement {
  const { runs, meanTitreCm3, hint } = table;

  function addRun(): void {
    const field = createReadingField('initial', runs.length + 1);
    editor.changeField({ field, text: '', unit: 'cm³' }, {});
  }

  return (
    <Card style={styles.card}>
      <RichText preset="secondary" colour="textMuted">
        Enter the initial and final readings in cm³. Leave out a rough run.
      </RichText>
      {runs.map((run, index) => (
        <RunRow key={index} run={run} runNumber={index + 1} editor={editor} />
      ))}
      {hint && (
        <RichText preset="secondary" colour="warning">
          {hint}
        </RichText>
      )}
      <Row wraps justify="space-between">
        {runs.length < MAX_RUN_COUNT && (
          <ChipRow>
            <Chip label="Add a run" icon="plus" onPress={addRun} />
          </ChipRow>
        )}
        {meanTitreCm3 !== undefined && (
          <Text
            preset="label"
            style={styles.titre}
          >{`Mean: ${formatBuretteVolume(meanTitreCm3)}\u00A0cm³`}</Text>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  runHeading: { rowGap: 0 },
  titre: { flexShrink: 1 },
});
