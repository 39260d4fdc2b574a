import { replaceSuperscripts } from '../../../src/helpers/numbers/scriptDigits';

const NUMBER = String.raw`[−+]?\d+(?:\.\d+)?(?:e-?\d+)?`;
const OPERAND = String.raw`\(*${NUMBER}\)*`;
const CALCULATION = new RegExp(String.raw`(${OPERAND}(?: [−+×÷] ${OPERAND})+) = (${NUMBER})`, 'g');

function evaluateExpression(expression) {
  const source = expression.replaceAll('−', '-').replaceAll('×', '*').replaceAll('÷', '/');
  return Function(`return ${source}`)();
}

/** Finds each `a × b = c` in `explanation`, and evaluates both sides from the digits shown. */
export function listCalculations(explanation) {
  const plainText = replaceSuperscripts(explanation.replaceAll('…', '')).replaceAll(' × 10^', 'e');
  return [...plainText.matchAll(CALCULATION)].map(([text, expression, result]) => ({
    text,
    evaluated: evaluateExpression(expression),
    shown: evaluateExpression(result),
  }));
}
