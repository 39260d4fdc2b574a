import type { QuestionTemplate } from '../../types/questions';
import { ATOM_TEMPLATES } from './atomTemplates';
import { BOND_ENERGY_TEMPLATES } from './bondEnergyTemplates';
import { CELL_TEMPLATES } from './cellTemplates';
import { CHROMATOGRAPHY_TEMPLATES } from './chromatographyTemplates';
import { CUBE_TEMPLATES } from './cubeTemplates';
import { FORMULA_MASS_TEMPLATES } from './formulaMassTemplates';
import { GAS_VOLUME_TEMPLATES } from './gasVolumeTemplates';
import { HYDROCARBON_TEMPLATES } from './hydrocarbonTemplates';
import { LIMITING_REACTANT_TEMPLATES } from './limitingReactantTemplates';
import { MASS_BALANCE_TEMPLATES } from './massBalanceTemplates';
import { MASS_CONCENTRATION_TEMPLATES } from './massConcentrationTemplates';
import { MEAN_RATE_TEMPLATES } from './meanRateTemplates';
import { MIXTURE_TEMPLATES } from './mixtureTemplates';
import { MOLAR_CONCENTRATION_TEMPLATES } from './molarConcentrationTemplates';
import { MOLE_TEMPLATES } from './moleTemplates';
import { PH_TEMPLATES } from './phTemplates';
import { RATE_GRAPH_TEMPLATES } from './rateGraphTemplates';
import { REACTING_MASS_TEMPLATES } from './reactingMassTemplates';
import { REACTION_PROFILE_TEMPLATES } from './reactionProfileTemplates';
import { REPEAT_READING_TEMPLATES } from './repeatReadingTemplates';
import { TITRATION_TEMPLATES } from './titrationTemplates';
import { TITRE_TEMPLATES } from './titreTemplates';
import { YIELD_TEMPLATES } from './yieldTemplates';

export const QUESTION_TEMPLATES: QuestionTemplate[] = [
  ...ATOM_TEMPLATES,
  ...BOND_ENERGY_TEMPLATES,
  ...CELL_TEMPLATES,
  ...CHROMATOGRAPHY_TEMPLATES,
  ...CUBE_TEMPLATES,
  ...FORMULA_MASS_TEMPLATES,
  ...GAS_VOLUME_TEMPLATES,
  ...HYDROCARBON_TEMPLATES,
  ...LIMITING_REACTANT_TEMPLATES,
  ...MASS_BALANCE_TEMPLATES,
  ...MASS_CONCENTRATION_TEMPLATES,
  ...MEAN_RATE_TEMPLATES,
  ...MIXTURE_TEMPLATES,
  ...MOLAR_CONCENTRATION_TEMPLATES,
  ...MOLE_TEMPLATES,
  ...PH_TEMPLATES,
  ...RATE_GRAPH_TEMPLATES,
  ...REACTING_MASS_TEMPLATES,
  ...REACTION_PROFILE_TEMPLATES,
  ...REPEAT_READING_TEMPLATES,
  ...TITRATION_TEMPLATES,
  ...TITRE_TEMPLATES,
  ...YIELD_TEMPLATES,
];
