import type { FieldState } from '../../../types/quantityCoach';
import { useIsTextIdle } from '../useIsTextIdle';
import type { QuantityEditor } from './useQuantityEditor';

export type FieldFeedback = { tone?: 'error' | 'warning'; message?: string };

/** Delays an error until typing pauses, because `0.` is a prefix of `0.25`. */
export function useFieldFeedback(state: FieldState, editor: QuantityEditor): FieldFeedback {
  const isTextIdle = useIsTextIdle(state.text);
  if (state.error) {
    const isTyping = editor.activeFieldName === state.field.name && !isTextIdle;
    return isTyping ? {} : { tone: 'error', message: state.error };
  }
  if (!state.isUnlikely) {
    return {};
  }
  return editor.needsAcceptance(state)
    ? { tone: 'warning' }
    : { message: 'Unlikely in a school lab, but used as you typed it.' };
}
