import { useState, type ReactElement } from 'react';
import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import {
  applyReaction,
  getEquationText,
  listFormBonds,
} from '../../../helpers/coaches/energy/energyForm';
import { PRESET_REACTIONS } from '../../../helpers/coaches/energy/presetReactions';
import type { EnergyEditor } from './useEnergyEditor';

export function ReactionPicker({
  editor: { form, setForm },
}: {
  editor: EnergyEditor;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const equationText = getEquationText(form);
  return (
    <>
      <ListCard>
        <ListRow
          title={equationText ?? 'Choose a reaction'}
          subtitle={equationText ? 'Choose another reaction' : 'Or add your own bonds'}
          leading={<IconTile icon="fire" colour="orange" size={40} />}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <Sheet title="Choose a reaction" onClose={() => setIsOpen(false)}>
          {!equationText && listFormBonds(form).length > 0 && (
            <Text colour="textMuted">Its bonds will replace the ones that you have listed.</Text>
          )}
          <ListCard>
            {PRESET_REACTIONS.map(reaction => (
              <ListRow
                key={reaction.name}
                title={reaction.name}
                subtitle={reaction.equationText}
                onPress={() => {
                  setForm(applyReaction(form, reaction));
                  setIsOpen(false);
                }}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
