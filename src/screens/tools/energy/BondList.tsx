import { useState, type ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { addBond } from '../../../helpers/coaches/energy/energyForm';
import type { BondSide } from '../../../types/energy';
import { BondRow } from './BondRow';
import { BondSheet } from './BondSheet';
import { SIDE_APPEARANCE } from './sideAppearance';
import type { EnergyEditor } from './useEnergyEditor';

const INSTRUCTIONS: Record<BondSide, string> = {
  broken: 'Count the bonds in the reactants.',
  made: 'Count the bonds in the products.',
};

export function BondList({ editor, side }: { editor: EnergyEditor; side: BondSide }): ReactElement {
  const [isAdding, setIsAdding] = useState(false);
  const { form, issues } = editor;
  const { title, colour } = SIDE_APPEARANCE[side];
  const hasOtherBonds = form.bonds.broken.length + form.bonds.made.length > 0;
  const issue = hasOtherBonds ? issues[side] : undefined;
  return (
    <Card>
      <Stack>
        <Text role="heading" aria-level={3} preset="label" colour={colour}>
          {title}
        </Text>
        <Text preset="secondary" colour="textMuted">
          {issue?.kind === 'invalid' ? issue.message : INSTRUCTIONS[side]}
        </Text>
      </Stack>
      {form.bonds[side].map((bond, index) => (
        <BondRow key={bond} editor={editor} side={side} bond={bond} hasHeadings={index === 0} />
      ))}
      <ChipRow>
        <Chip icon="plus" label={`Add a bond ${side}`} onPress={() => setIsAdding(true)} />
      </ChipRow>
      {isAdding && (
        <BondSheet
          form={form}
          side={side}
          onClose={() => setIsAdding(false)}
          onChoose={bond => {
            editor.setForm(addBond(form, side, bond));
            setIsAdding(false);
          }}
        />
      )}
    </Card>
  );
}
