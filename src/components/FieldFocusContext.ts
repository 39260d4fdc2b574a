import { createContext } from 'react';

/** Called when a field gains focus. It returns the function to call when the field loses it. */
export type RegisterFocus = () => () => void;

/** `Screen` provides it to its content, and `Sheet` resets it, since its fields are not on the page. */
export const FieldFocusContext = createContext<RegisterFocus | undefined>(undefined);
