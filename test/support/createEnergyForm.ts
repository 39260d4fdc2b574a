import { applyReaction, EMPTY_ENERGY_FORM } from '../../src/helpers/coaches/energy/energyForm';
import { PRESET_REACTIONS } from '../../src/helpers/coaches/energy/presetReactions';

/** Fills in the preset reaction called `name`, then overrides the fields in `texts`. */
export function createBondForm(name, texts = {}, unknownBond) {
  const form = applyReaction(
    EMPTY_ENERGY_FORM,
    PRESET_REACTIONS.find(reaction => reaction.name === name),
  );
  return {
    ...form,
    texts: { ...form.texts, ...texts },
    unknown: unknownBond ? 'bondEnergy' : 'energyChange',
    unknownBond,
  };
}

export function createLevelsForm(reactantsEnergy, productsEnergy, activationEnergy = '') {
  return {
    ...EMPTY_ENERGY_FORM,
    route: 'energyLevels',
    texts: { reactantsEnergy, productsEnergy, activationEnergy },
  };
}
