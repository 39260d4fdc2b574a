import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

export function useKeyboardHideEffect(onHide: () => void): void {
  const handleHide = useEffectEvent(onHide);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => handleHide());
    return () => subscription.remove();
  }, []);
}
