import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { Callout } from '../../../components/Callout';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { FieldMessage } from '../../../components/FieldMessage';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { describeGasWarning } from '../../../helpers/coaches/quantity/describeGasWarning';
import type { Reaction, SpeciesSelection } from '../../../types/quantityCoach';
import { CourseEquationSheet } from '../CourseEquationSheet';
import { EquationField } from '../EquationField';
import type { QuantityEditor } from './useQuantityEditor';

type ChoiceProps = { selection: SpeciesSelection; missingMessage?: string; editor: QuantityEditor };

function SpeciesChoice({ selection, missingMessage, editor }: ChoiceProps): ReactElement {
  const { role, prompt, candidates, species, isGas, isImplied } = selection;
  return (
    <Stack gap="sm">
      {isImplied ? (
        <Text preset="secondary" colour="textMuted">{`${prompt} ${species?.formulaText}.`}</Text>
      ) : (
        <>
          {!species && missingMessage ? (
            <FieldMessage tone="warning" message={missingMessage} />
          ) : (
            <Text aria-hidden preset="secondary" colour="textMuted">
              {prompt}
            </Text>
          )}
          <ChoiceChips
            label={prompt}
            choices={candidates.map(({ formulaText }) => ({
              value: formulaText,
              label: formulaText,
            }))}
            value={species?.formulaText}
            onChange={formulaText => editor.changeChoice(role, formulaText)}
          />
        </>
      )}
      {isGas && species && !species.isKnownGas && (
        <FieldMessage tone="warning" message={describeGasWarning(species.formulaText)} />
      )}
    </Stack>
  );
}

/** An implied species is already named by the label of its field, but the target has no field. */
function needsPrompt({ isImplied, role }: SpeciesSelection): boolean {
  return !isImplied || role === 'targetSpecies';
}

type Props = {
  reaction: Reaction;
  commonEquations?: string[];
  /** Replaces the prompt of the choice that has no answer. */
  missingMessage?: string;
  editor: QuantityEditor;
};

/** The typed or picked equation, and which of its substances the question is about. */
export function ReactionPicker({
  reaction,
  commonEquations,
  missingMessage,
  editor,
}: Props): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const changeEquation = (equationText?: string): void => editor.changeSetup({ equationText });

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function pickEquation(text: string): void {
    setIsSheetOpen(false);
    changeEquation(text);
  }

  return (
    <>
      <View onFocus={() => editor.activateField(undefined)}>
        <EquationField
          label="Balanced equation"
          placeholder="e.g. 2H2 + O2 → 2H2O"
          text={editor.setup.equationText ?? ''}
          onTextChange={changeEquation}
        />
      </View>
      {reaction.status === 'unbalanced' && (
        <Callout tone="warning" title="Not balanced yet" message={reaction.message}>
          {reaction.balancedText && (
            <ChipRow>
              <Chip
                label="Balance it for me"
                icon="auto-fix"
                onPress={() => changeEquation(reaction.balancedText)}
              />
            </ChipRow>
          )}
        </Callout>
      )}
      {reaction.status === 'unusable' && <FieldMessage message={reaction.message} />}
      <ChipRow>
        {!editor.setup.equationText &&
          commonEquations?.map(text => (
            <Chip key={text} label={text} onPress={() => changeEquation(text)} />
          ))}
        <Chip label="Pick a course equation" icon="format-list-bulleted" onPress={openSheet} />
      </ChipRow>
      {reaction.status === 'balanced' &&
        reaction.selections
          .filter(needsPrompt)
          .map(selection => (
            <SpeciesChoice
              key={selection.role}
              selection={selection}
              missingMessage={missingMessage}
              editor={editor}
            />
          ))}
      {isSheetOpen && (
        <CourseEquationSheet
          isBalanced
          onPick={pickEquation}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
