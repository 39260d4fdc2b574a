import { useContext, type ReactElement } from 'react';
import { applyNumberKey, type NumberKey } from '../helpers/numbers/applyNumberKey';
import { ActiveNumberFieldContext } from './ActiveNumberFieldContext';
import { KeyRow, type KeyDefinition } from './KeyRow';

const KEYS: KeyDefinition<NumberKey>[] = [
  { value: 'sign', symbol: '±', label: 'Change sign' },
  { value: 'point', symbol: '.', label: 'Decimal point' },
  { value: 'power', symbol: '×10ⁿ', label: 'Times ten to the power' },
];

type Props = { text: string; onTextChange(text: string): void };

/** Edits `text` at the cursor of the `NumberField` that holds it. */
export function NumberKeys({ text, onTextChange }: Props): ReactElement {
  const activeFieldRef = useContext(ActiveNumberFieldContext);

  function pressKey(key: NumberKey): void {
    const field = activeFieldRef?.current;
    const selection = field?.getSelection(text);
    const edit = applyNumberKey(text, key, selection);
    onTextChange(edit.text);
    if (selection) {
      field?.moveCursor(edit.cursorIndex);
    }
  }

  return <KeyRow keys={KEYS} onKeyPress={pressKey} />;
}
