import { createContext, type RefObject } from 'react';
import type { TextSelection } from '../helpers/numbers/applyNumberKey';

export type ActiveNumberField = {
  /** Undefined if the field does not hold `text`, or has not reported a selection. */
  getSelection(text: string): TextSelection | undefined;
  moveCursor(index: number): void;
};

/** The screen's last focused `NumberField`, through which `NumberKeys` reads and moves the cursor. */
export const ActiveNumberFieldContext = createContext<
  RefObject<ActiveNumberField | undefined> | undefined
>(undefined);
