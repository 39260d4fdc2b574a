import type { FormulaError } from '../../types/chemistry';
import { createCorrection } from './createCorrection';
import { isDiatomic } from './diatomicElements';
import { listElements } from './elements';
import { listCapitalisations } from './listCapitalisations';

const WORD = /^[A-Za-z][a-z]{4,}$/;

function findFormulaByName(name: string): string | undefined {
  if (name === 'water') {
    return 'H2O';
  }
  const symbol = listElements().find(element => element.name === name)?.symbol;
  return symbol && isDiatomic(symbol) ? `${symbol}2` : symbol;
}

/**
 * Finds why `symbol`, in the formula `body`, is not an element. `suffix` is the charge and state
 * that follow `body`.
 */
export function diagnoseUnknownSymbol(symbol: string, body: string, suffix: string): FormulaError {
  // Names come first because some also spell formulae: "iron" is not IrON.
  const namedFormula = findFormulaByName(body.toLowerCase());
  if (namedFormula !== undefined) {
    return { kind: 'substanceName', corrections: [createCorrection(namedFormula + suffix)] };
  }
  const misplacedState = /\((s|l|g|aq)\)/.exec(body)?.[1];
  if (misplacedState !== undefined) {
    return { kind: 'misplacedState', state: misplacedState };
  }
  const readings = listCapitalisations(body);
  if (readings.length > 0) {
    return {
      kind: 'capitalisation',
      corrections: readings.map(reading => createCorrection(reading + suffix)),
    };
  }
  if (/^[a-z]/.test(symbol) && body.endsWith(`(${symbol})`)) {
    return { kind: 'unknownState', state: symbol };
  }
  if (/^[a-z]/.test(symbol) && body.endsWith(`(${symbol}`)) {
    return { kind: 'unclosedBracket', bracket: '(' };
  }
  return WORD.test(body) ? { kind: 'substanceName' } : { kind: 'unknownSymbol', symbol };
}
