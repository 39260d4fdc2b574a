export type FormulaCategory = 'elements' | 'molecules' | 'acidsAndBases' | 'salts' | 'ions';

/** Space-separated, in the form that `formatFormula` produces. */
const FORMULAE: Record<FormulaCategory, string> = {
  elements: 'H₂ O₂ N₂ Cl₂ Br₂ I₂ C S Li Na K Mg Ca Al Zn Fe Cu Ag Pb',
  molecules: 'H₂O CO₂ CO SO₂ NO NO₂ NH₃ H₂O₂ CH₄ C₂H₆ C₃H₈ C₄H₁₀ C₂H₄ C₃H₆ CH₃OH C₂H₅OH C₆H₁₂O₆',
  acidsAndBases:
    'HCl H₂SO₄ HNO₃ LiOH NaOH KOH Ca(OH)₂ Mg(OH)₂ Cu(OH)₂ Fe(OH)₃ Na₂O MgO CaO ZnO CuO PbO Al₂O₃ Fe₂O₃ Na₂CO₃ CaCO₃ CuCO₃',
  salts:
    'NaCl KCl KBr KI MgCl₂ CaCl₂ ZnCl₂ CuCl₂ AlCl₃ FeCl₃ AgCl PbBr₂ Na₂SO₄ K₂SO₄ MgSO₄ ZnSO₄ CuSO₄ NaNO₃ KNO₃ AgNO₃ Cu(NO₃)₂',
  ions: 'e⁻ H⁺ Na⁺ Ag⁺ Mg²⁺ Zn²⁺ Cu²⁺ Pb²⁺ Fe²⁺ Fe³⁺ Al³⁺ OH⁻ Cl⁻ Br⁻ I⁻ O²⁻ CO₃²⁻ SO₄²⁻',
};

export function listPickerFormulae(category: FormulaCategory): string[] {
  return FORMULAE[category].split(' ');
}
