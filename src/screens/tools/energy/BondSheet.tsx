import { useState, type ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { DEFAULT_BOND_ENERGIES } from '../../../helpers/coaches/energy/defaultBondEnergies';
import { listFormBonds } from '../../../helpers/coaches/energy/energyForm';
import { parseBond } from '../../../helpers/coaches/energy/parseBond';
import type { BondSide, EnergyForm } from '../../../types/energy';

type Props = { form: EnergyForm; side: BondSide; onChoose(bond: string): void; onClose(): void };

export function BondSheet({ form, side, onChoose, onClose }: Props): ReactElement {
  const [text, setText] = useState('');
  const [message, setMessage] = useState<string>();
  const bonds = [
    ...new Set([...Object.keys(DEFAULT_BOND_ENERGIES), ...listFormBonds(form)]),
  ].filter(bond => !form.bonds[side].includes(bond));

  function addTypedBond(): void {
    const bond = parseBond(text, listFormBonds(form));
    if (!bond.ok) {
      setMessage(bond.error);
    } else if (form.bonds[side].includes(bond.value)) {
      setMessage(`${bond.value} is already in this list. Change its number there.`);
    } else {
      onChoose(bond.value);
    }
  }

  return (
    <Sheet title={`Add a bond ${side}`} onClose={onClose}>
      <TextField
        label="Choose a bond below, or type another"
        preset="equation"
        placeholder="e.g. S=O"
        value={text}
        message={message}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        spellCheck={false}
        onChangeText={nextText => {
          setText(nextText);
          setMessage(undefined);
        }}
        onSubmitEditing={addTypedBond}
        trailing={
          <IconButton
            icon="plus"
            label="Add this bond"
            isDisabled={text.trim() === ''}
            onPress={addTypedBond}
          />
        }
      />
      <ChipRow>
        {bonds.map(bond => (
          <Chip key={bond} label={bond} onPress={() => onChoose(bond)} />
        ))}
      </ChipRow>
    </Sheet>
  );
}
