import type { ReactElement } from 'react';
import { describeEquationError } from '../../helpers/chemistry/describeEquationError';
import { formatEquation } from '../../helpers/chemistry/formatEquation';
import { isIncompleteInput } from '../../helpers/chemistry/isIncompleteInput';
import { parseEquation } from '../../helpers/chemistry/parseEquation';
import { NotationField, type NotationFieldProps } from './NotationField';

/** Includes its own `FormulaKeys`, parsed form, error message and corrections. */
export function EquationField(fieldProps: NotationFieldProps): ReactElement {
  const equation = parseEquation(fieldProps.text);
  return (
    <NotationField
      {...fieldProps}
      placeholder="e.g. H2 + O2 → H2O"
      reading={
        equation.ok
          ? { ok: true, value: formatEquation(equation.value) }
          : {
              ok: false,
              error: {
                message: describeEquationError(equation.error),
                corrections: equation.error.corrections,
                isIncomplete: isIncompleteInput(equation.error),
              },
            }
      }
    />
  );
}
