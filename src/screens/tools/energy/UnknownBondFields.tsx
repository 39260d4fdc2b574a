import type { ReactElement } from 'react';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { FieldMessage } from '../../../components/FieldMessage';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { getUnknownBond, listFormBonds } from '../../../helpers/coaches/energy/energyForm';
import { EnergyValueField } from './EnergyValueField';
import type { EnergyEditor } from './useEnergyEditor';

const QUESTION = 'Which bond’s energy are you finding?';

export function UnknownBondFields({ editor }: { editor: EnergyEditor }): ReactElement {
  const { form, issues } = editor;
  const bonds = listFormBonds(form);
  return (
    <>
      {bonds.length > 0 && (
        <Stack gap="sm">
          <Text preset="secondary" colour="textMuted">
            {QUESTION}
          </Text>
          <ChoiceChips
            label={QUESTION}
            choices={bonds.map(bond => ({ value: bond, label: bond }))}
            value={getUnknownBond(form)}
            onChange={unknownBond => editor.setForm({ ...form, unknownBond })}
          />
          {issues.unknownBond?.kind === 'invalid' && (
            <FieldMessage message={issues.unknownBond.message} />
          )}
        </Stack>
      )}
      <EnergyValueField
        editor={editor}
        name="energyChange"
        label="Overall energy change, ΔH"
        hint="Make it negative if the reaction releases energy."
      />
    </>
  );
}
