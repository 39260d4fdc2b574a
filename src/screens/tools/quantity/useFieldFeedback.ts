import { UNLIKELY_VALUE_MESSAGE } from '../../../helpers/coaches/quantity/quantities';
import type { FieldState } from '../../../types/quantityCoach';
import { useIsSettled } from '../useIsSettled';
import type { QuantityEditor } from './useQuantityEditor';

export type FieldFeedback = { tone?: 'error' | 'warning'; message?: string };

/** Holds back an error until typing pauses, because `0.` is on the way to `0.25`. */
export function useFieldFeedback(state: FieldState, editor: QuantityEditor): FieldFeedback {
  const isSettled = useIsSettled(state.text);
  if (state.error) {
    const isTyping = editor.activeFieldName === state.field.name && !isSettled;
    return isTyping ? {} : { tone: 'error', message: state.error };
  }
  if (!state.isUnlikely) {
    return {};
  }
  return editor.needsAcceptance(state)
    ? { tone: 'warning', message: UNLIKELY_VALUE_MESSAGE }
    : { message: 'Unlikely in a school lab, but used as you typed it.' };
}
