import type { ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { FieldMessage } from '../../../components/FieldMessage';
import { Text } from '../../../components/Text';
import type { FieldState } from '../../../types/quantityCoach';
import { CorrectionChips } from '../CorrectionChips';
import { UnlikelyValueNotice } from '../UnlikelyValueNotice';
import type { FieldFeedback } from './useFieldFeedback';
import type { QuantityEditor } from './useQuantityEditor';

type Props = { state: FieldState; feedback: FieldFeedback; editor: QuantityEditor };

/** A field's message, and its one-tap actions. */
export function FieldNotes({ state, feedback: { tone, message }, editor }: Props): ReactElement {
  return (
    <>
      {message && tone === 'error' && <FieldMessage message={message} tone={tone} />}
      {message && !tone && (
        <Text preset="secondary" colour="textMuted">
          {message}
        </Text>
      )}
      {tone === 'error' && (
        <CorrectionChips
          corrections={state.corrections}
          onTextChange={text => editor.changeField(state, { text })}
        />
      )}
      {state.warning && <FieldMessage message={state.warning} tone="warning" />}
      {state.mayMeanCm3 && <FieldMessage message="Did you mean cm³?" tone="warning" />}
      {state.mayMeanCm3 && (
        <ChipRow>
          <Chip label="Change to cm³" onPress={() => editor.changeField(state, { unit: 'cm³' })} />
        </ChipRow>
      )}
      {tone === 'warning' && <UnlikelyValueNotice onAccept={() => editor.acceptValue(state)} />}
    </>
  );
}
