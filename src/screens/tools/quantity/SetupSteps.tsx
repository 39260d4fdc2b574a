import type { ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { COACH_UNKNOWNS } from '../../../helpers/coaches/quantity/coachUnknowns';
import { describeMissingChoice } from '../../../helpers/coaches/quantity/describeMissingChoice';
import { FIELDS } from '../../../helpers/coaches/quantity/fields';
import { TITRE_SOURCE_INPUT } from '../../../helpers/coaches/quantity/readQuantityForm';
import { findSpecies } from '../../../helpers/coaches/quantity/readReaction';
import type { FieldState, QuantityCoachId, QuantityForm } from '../../../types/quantityCoach';
import { FormulaKeys } from '../FormulaKeys';
import { StepSection } from '../StepSection';
import { BuretteReadings } from './BuretteReadings';
import { QuantityField } from './QuantityField';
import { ReactionPicker } from './ReactionPicker';
import type { QuantityEditor } from './useQuantityEditor';

const TITRE_SOURCES = [
  { value: 'readings', label: 'Burette readings' },
  { value: 'mean', label: 'Mean titre' },
];

type Props = {
  coach: QuantityCoachId;
  form: QuantityForm;
  editor: QuantityEditor;
  onLayout(event: LayoutChangeEvent): void;
};

/** The first two steps: the unknown, then the route and its known values. */
export function SetupSteps({ coach, form, editor, onLayout }: Props): ReactElement {
  const { unknown, route, reaction, fields, buretteTable } = form;
  const titre = fields.find(state => state.field === FIELDS.titre);
  const formulaMass = fields.find(state => state.field === FIELDS.relativeFormulaMass);
  const renderField = (state: FieldState): ReactElement => (
    <QuantityField
      key={state.field.name}
      state={state}
      speciesText={findSpecies(reaction, state.field.speciesRole)?.formulaText}
      editor={editor}
    />
  );
  return (
    <Stack gap="xl" onLayout={onLayout}>
      <StepSection stepNumber={1} title="What are you finding?">
        <ChoiceChips
          label="What are you finding?"
          choices={COACH_UNKNOWNS[coach].map(({ id, label }) => ({ value: id, label }))}
          value={unknown.id}
          onChange={id => editor.changeSetup({ unknown: id })}
        />
      </StepSection>
      <StepSection stepNumber={2} title="What do you know?">
        {unknown.routes.length > 1 && (
          <ChoiceChips
            label="What do you know?"
            choices={unknown.routes.map(({ id, label }) => ({ value: id, label }))}
            value={route.id}
            onChange={id => editor.changeSetup({ route: id })}
          />
        )}
        {reaction && (
          <ReactionPicker
            reaction={reaction}
            commonEquations={route.commonEquations}
            missingMessage={describeMissingChoice(form)}
            editor={editor}
          />
        )}
        <Row gap="md" align="flex-start" wraps>
          {fields.filter(state => state !== titre).map(renderField)}
        </Row>
        {formulaMass && editor.activeFieldName === formulaMass.field.name && (
          <FormulaKeys
            isSingleFormula
            text={formulaMass.text}
            onTextChange={text => editor.changeField(formulaMass, { text })}
          />
        )}
        {route.hasTitre && (
          <ChoiceChips
            label="Titre"
            choices={TITRE_SOURCES}
            value={buretteTable ? 'readings' : 'mean'}
            onChange={source => editor.changeChoice(TITRE_SOURCE_INPUT, source)}
          />
        )}
        {titre && <Row>{renderField(titre)}</Row>}
        {buretteTable && <BuretteReadings table={buretteTable} editor={editor} />}
      </StepSection>
    </Stack>
  );
}
