import { useContext, useEffect } from 'react';
import { Keyboard, Platform } from 'react-native';
import { FieldFocusContext } from './FieldFocusContext';

/** Reports a field's focus to its screen, and ends the focus when the keyboard closes. */
export function useFieldFocus(isFocused: boolean): void {
  const registerFocus = useContext(FieldFocusContext);
  useEffect(() => (isFocused ? registerFocus?.() : undefined), [isFocused, registerFocus]);

  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') {
      return undefined;
    }
    // Android's Back hides the keyboard without a blur, so the next tap would send no focus event.
    const subscription = Keyboard.addListener('keyboardDidHide', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, [isFocused]);
}
