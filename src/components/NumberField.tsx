import { useContext, useEffect, useRef, useState, type ReactElement } from 'react';
import type { TextSelection } from '../helpers/numbers/applyNumberKey';
import { ActiveNumberFieldContext } from './ActiveNumberFieldContext';
import { TextField, type TextFieldProps } from './TextField';

/** Pair it with `NumberKeys`, and put a `UnitPicker` in `trailing` where the number has a unit. */
export function NumberField({
  onFocus,
  onChangeText,
  ...fieldProps
}: TextFieldProps): ReactElement {
  const activeFieldRef = useContext(ActiveNumberFieldContext);
  const textRef = useRef(fieldProps.value);
  const selectionRef = useRef<TextSelection>(undefined);
  // Set only from a key press to the next input event: a controlled selection lags behind typing.
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();
  useEffect(() => {
    textRef.current = fieldProps.value;
    return () => {
      textRef.current = undefined;
    };
  }, [fieldProps.value]);

  function activateField(): void {
    if (activeFieldRef) {
      activeFieldRef.current = {
        getSelection: text => (text === textRef.current ? selectionRef.current : undefined),
        moveCursor: index => {
          selectionRef.current = { start: index, end: index };
          setRequestedSelection(selectionRef.current);
        },
      };
    }
  }

  return (
    <TextField
      preset="equation"
      inputMode="decimal"
      autoCorrect={false}
      autoComplete="off"
      {...fieldProps}
      selection={requestedSelection}
      onFocus={event => {
        activateField();
        onFocus?.(event);
      }}
      onChangeText={text => {
        setRequestedSelection(undefined);
        onChangeText?.(text);
      }}
      onSelectionChange={({ nativeEvent }) => {
        selectionRef.current = nativeEvent.selection;
        setRequestedSelection(undefined);
      }}
    />
  );
}
