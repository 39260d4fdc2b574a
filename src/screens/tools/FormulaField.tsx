import type { ReactElement } from 'react';
import { describeFormulaError } from '../../helpers/chemistry/describeFormulaError';
import { formatFormula } from '../../helpers/chemistry/formatFormula';
import { isIncompleteInput } from '../../helpers/chemistry/isIncompleteInput';
import { parseFormula } from '../../helpers/chemistry/parseFormula';
import { NotationField, type NotationFieldProps } from './NotationField';

/** Includes its own `FormulaKeys`, parsed form, error message and corrections. */
export function FormulaField(fieldProps: NotationFieldProps): ReactElement {
  const formula = parseFormula(fieldProps.text);
  return (
    <NotationField
      {...fieldProps}
      isSingleFormula
      placeholder="e.g. Ca(OH)2"
      reading={
        formula.ok
          ? { ok: true, value: formatFormula(formula.value) }
          : {
              ok: false,
              error: {
                message: describeFormulaError(formula.error),
                corrections: formula.error.corrections,
                isIncomplete: isIncompleteInput(formula.error),
              },
            }
      }
    />
  );
}
