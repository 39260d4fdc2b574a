import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';

/** Pair it with `NumberKeys`, and put a `UnitPicker` in `trailing` where the number has a unit. */
export function NumberField(fieldProps: TextFieldProps): ReactElement {
  return (
    <TextField
      preset="equation"
      inputMode="decimal"
      autoCorrect={false}
      autoComplete="off"
      {...fieldProps}
    />
  );
}
