import type { ReactElement } from 'react';
import { describeEquationError } from '../../helpers/chemistry/describeEquationError';
import { formatEquation } from '../../helpers/chemistry/formatEquation';
import { isIncompleteInput } from '../../helpers/chemistry/isIncompleteInput';
import { parseEquation } from '../../helpers/chemistry/parseEquation';
import { NotationField, type NotationFieldProps } from './NotationField';

type Props = NotationFieldProps & { placeholder?: string };

/** Includes its own `FormulaKeys`, parsed form, error message and corrections. */
export function EquationField({
  placeholder = 'e.g. H2 + O2 → H2O',
  ...fieldProps
}: Props): ReactElement {
  const equation = parseEquation(fieldProps.text);
  return (
    <NotationField
      {...fieldProps}
      placeholder={placeholder}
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
