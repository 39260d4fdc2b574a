import type { ReactElement } from 'react';
import { applyNumberKey, type NumberKey } from '../helpers/numbers/applyNumberKey';
import { KeyRow, type KeyDefinition } from './KeyRow';

const KEYS: KeyDefinition<NumberKey>[] = [
  { value: 'sign', symbol: '±', label: 'Change sign' },
  { value: 'point', symbol: '.', label: 'Decimal point' },
  { value: 'power', symbol: '×10ⁿ', label: 'Times ten to the power' },
];

type Props = { text: string; onTextChange(text: string): void };

export function NumberKeys({ text, onTextChange }: Props): ReactElement {
  return <KeyRow keys={KEYS} onKeyPress={key => onTextChange(applyNumberKey(text, key))} />;
}
