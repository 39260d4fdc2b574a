import type { ReactElement } from 'react';
import { BelowFold } from '../../../components/BelowFold';
import { Button } from '../../../components/Button';
import { ChoiceChips, type Choice } from '../../../components/ChoiceChips';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { NumberKeys } from '../../../components/NumberKeys';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { TwoPanes } from '../../../components/TwoPanes';
import type { EnergyForm, EnergyRoute } from '../../../types/energy';
import { CoachHeader } from '../CoachHeader';
import { StepSection } from '../StepSection';
import { BondList } from './BondList';
import { EnergyValueField } from './EnergyValueField';
import { ReactionPicker } from './ReactionPicker';
import { UnknownBondFields } from './UnknownBondFields';
import type { EnergyEditor } from './useEnergyEditor';

const ROUTES: Choice<EnergyRoute>[] = [
  { value: 'bondEnergies', label: 'Bond energies' },
  { value: 'energyLevels', label: 'Energy levels' },
];
const ROUTE_RULES: Record<EnergyRoute, string> = {
  bondEnergies: 'ΔH = bonds broken − bonds made',
  energyLevels: 'ΔH = products − reactants',
};
const UNKNOWNS: Choice<EnergyForm['unknown']>[] = [
  { value: 'energyChange', label: 'Energy change' },
  { value: 'bondEnergy', label: 'A bond energy' },
];

type Props = { editor: EnergyEditor; onCalculate(): void };

export function EnergyFormPage({ editor, onCalculate }: Props): ReactElement {
  const { form, setForm, activeName } = editor;
  const hasBonds = form.route === 'bondEnergies';
  const activationField = (
    <EnergyValueField
      editor={editor}
      name="activationEnergy"
      label="Activation energy (optional)"
      hint={`The rise from the reactants to the peak.${hasBonds ? ' It is not the total for bonds broken.' : ''}`}
    />
  );
  const routeStep = (
    <StepSection stepNumber={1} title="What are you given?">
      <ChoiceChips
        label="What are you given?"
        layout="fill"
        choices={ROUTES}
        value={form.route}
        onChange={route => setForm({ ...form, route })}
      />
      <Text preset="secondary" colour="textMuted">
        {ROUTE_RULES[form.route]}
      </Text>
    </StepSection>
  );
  const unknownStep = (
    <StepSection stepNumber={2} title="What are you finding?">
      <ChoiceChips
        label="What are you finding?"
        layout="fill"
        choices={UNKNOWNS}
        value={form.unknown}
        onChange={unknown => setForm({ ...form, unknown })}
      />
    </StepSection>
  );
  const levelsStep = (
    <StepSection stepNumber={2} title="What do you know?">
      <EnergyValueField editor={editor} name="reactantsEnergy" label="Energy of the reactants" />
      <EnergyValueField editor={editor} name="productsEnergy" label="Energy of the products" />
      {activationField}
    </StepSection>
  );
  const keys = activeName && (
    <NumberKeys
      text={form.texts[activeName] ?? ''}
      onTextChange={text => editor.setText(activeName, text)}
    />
  );
  const footer = (
    <DoubleTapGuard>
      <Button label="Calculate" isDisabled={!editor.solution} onPress={onCalculate} />
    </DoubleTapGuard>
  );
  return (
    <Screen hasTwoPanes header={<CoachHeader coach="energy" />} keys={keys} footer={footer}>
      <TwoPanes first={routeStep} second={hasBonds ? unknownStep : levelsStep} />
      {hasBonds && (
        <StepSection stepNumber={3} title="What do you know?">
          <ReactionPicker editor={editor} />
          <BelowFold>
            <TwoPanes
              first={<BondList editor={editor} side="broken" />}
              second={<BondList editor={editor} side="made" />}
            />
            {form.unknown === 'bondEnergy' ? (
              <TwoPanes first={<UnknownBondFields editor={editor} />} second={activationField} />
            ) : (
              activationField
            )}
          </BelowFold>
        </StepSection>
      )}
    </Screen>
  );
}
