import { formatEquation } from '../../chemistry/formatEquation';
import { parseEquation } from '../../chemistry/parseEquation';
import { solveCoefficients } from '../../chemistry/solveCoefficients';

export type EquationGrade = 'starter' | 'standard' | 'challenge' | 'ionic';

type CourseEquation = { name: string; text: string };

/** Unbalanced equations by name, easiest first. */
const COURSE_EQUATIONS: Record<EquationGrade, Record<string, string>> = {
  starter: {
    'Burning hydrogen': 'H2 + O2 -> H2O',
    'Burning magnesium': 'Mg + O2 -> MgO',
    'Making hydrogen chloride': 'H2 + Cl2 -> HCl',
    'Sodium and chlorine': 'Na + Cl2 -> NaCl',
    'Magnesium and hydrochloric acid': 'Mg + HCl -> MgCl2 + H2',
    'Zinc and hydrochloric acid': 'Zn + HCl -> ZnCl2 + H2',
    'The Haber process': 'N2 + H2 <=> NH3',
    'Burning methane': 'CH4 + O2 -> CO2 + H2O',
    'Decomposing hydrogen peroxide': 'H2O2 -> H2O + O2',
    'Reducing copper oxide with carbon': 'CuO + C -> Cu + CO2',
    'Lithium and oxygen': 'Li + O2 -> Li2O',
    'Copper oxide and hydrochloric acid': 'CuO + HCl -> CuCl2 + H2O',
    'Nitrogen monoxide from an engine': 'N2 + O2 -> NO',
    'Calcium and water': 'Ca + H2O -> Ca(OH)2 + H2',
  },
  standard: {
    'Marble chips and hydrochloric acid': 'CaCO3 + HCl -> CaCl2 + H2O + CO2',
    'Sodium hydroxide and sulfuric acid': 'NaOH + H2SO4 -> Na2SO4 + H2O',
    'Sodium carbonate and hydrochloric acid': 'Na2CO3 + HCl -> NaCl + H2O + CO2',
    'Sodium and water': 'Na + H2O -> NaOH + H2',
    'Chlorine displacing bromine': 'Cl2 + KBr -> KCl + Br2',
    'Copper displacing silver': 'Cu + AgNO3 -> Cu(NO3)2 + Ag',
    'Calcium hydroxide and nitric acid': 'Ca(OH)2 + HNO3 -> Ca(NO3)2 + H2O',
    'Testing for copper(II) ions': 'CuSO4 + NaOH -> Cu(OH)2 + Na2SO4',
    'Testing for sulfate ions': 'BaCl2 + Na2SO4 -> BaSO4 + NaCl',
    'Making ammonium sulfate': 'NH3 + H2SO4 -> (NH4)2SO4',
    'Heating sodium hydrogencarbonate': 'NaHCO3 -> Na2CO3 + H2O + CO2',
    'Burning propane': 'C3H8 + O2 -> CO2 + H2O',
    'Fermenting glucose': 'C6H12O6 -> C2H5OH + CO2',
    'Iron and chlorine': 'Fe + Cl2 -> FeCl3',
    'The thermite reaction': 'Al + Fe2O3 -> Al2O3 + Fe',
    'Extracting titanium': 'TiCl4 + Na -> Ti + NaCl',
  },
  challenge: {
    'Electrolysis of aluminium oxide': 'Al2O3 -> Al + O2',
    'Reducing iron oxide with carbon': 'Fe2O3 + C -> Fe + CO2',
    'Burning ethanol': 'C2H5OH + O2 -> CO2 + H2O',
    Photosynthesis: 'CO2 + H2O -> C6H12O6 + O2',
    'Burning ethane': 'C2H6 + O2 -> CO2 + H2O',
    'Incomplete combustion of methane': 'CH4 + O2 -> CO + H2O',
    'Aluminium and hydrochloric acid': 'Al + HCl -> AlCl3 + H2',
    'Aluminium and sulfuric acid': 'Al + H2SO4 -> Al2(SO4)3 + H2',
    'Testing for iron(III) ions': 'FeCl3 + NaOH -> Fe(OH)3 + NaCl',
    'The disappearing cross': 'Na2S2O3 + HCl -> NaCl + H2O + SO2 + S',
    'Burning butane': 'C4H10 + O2 -> CO2 + H2O',
    'Iron oxide and carbon monoxide': 'Fe2O3 + CO -> Fe + CO2',
    'Oxidising ammonia': 'NH3 + O2 -> NO + H2O',
    'Phosphate rock and nitric acid': 'Ca3(PO4)2 + HNO3 -> Ca(NO3)2 + H3PO4',
  },
  ionic: {
    'Copper at the cathode': 'Cu^2+ + e- -> Cu',
    'Aluminium at the cathode': 'Al^3+ + e- -> Al',
    'Hydrogen at the cathode': 'H+ + e- -> H2',
    'Chlorine at the anode': 'Cl- -> Cl2 + e-',
    'Oxygen from oxide ions': 'O^2- -> O2 + e-',
    'Magnesium and an acid': 'Mg + H+ -> Mg^2+ + H2',
    'Chlorine and iodide ions': 'Cl2 + I- -> Cl- + I2',
    'Precipitating iron(III) hydroxide': 'Fe^3+ + OH- -> Fe(OH)3',
    'Aluminium displacing copper': 'Al + Cu^2+ -> Al^3+ + Cu',
    'Oxygen from hydroxide ions': 'OH- -> O2 + H2O + e-',
  },
};

/** Lists the equations of `grade` in Unicode, with their coefficients if `isBalanced`. */
export function listCourseEquations(grade: EquationGrade, isBalanced: boolean): CourseEquation[] {
  return Object.entries(COURSE_EQUATIONS[grade]).map(([name, text]) => {
    const equation = parseEquation(text);
    const solution = equation.ok && solveCoefficients(equation.value);
    if (!equation.ok || !solution || !solution.ok) {
      throw new Error(`course equation "${text}" has no single solution`);
    }
    return { name, text: formatEquation(equation.value, isBalanced ? solution.value : undefined) };
  });
}
