import type { ReactElement } from 'react';
import { NumberKeys } from '../../../components/NumberKeys';
import { FIELDS } from '../../../helpers/coaches/quantity/fields';
import { listFieldStates } from '../../../helpers/coaches/quantity/readQuantityForm';
import type { QuantityForm, QuantityPhase } from '../../../types/quantityCoach';
import { OWN_ANSWER_FIELD, type OwnAnswer } from './useOwnAnswer';
import type { QuantityEditor } from './useQuantityEditor';

type Props = {
  phase: QuantityPhase;
  form: QuantityForm;
  editor: QuantityEditor;
  ownAnswer: OwnAnswer;
};

export function ActiveFieldKeys({ phase, form, editor, ownAnswer }: Props): ReactElement | null {
  if (phase === 'trying' && editor.activeFieldName === OWN_ANSWER_FIELD) {
    return (
      <NumberKeys
        text={ownAnswer.draft.text}
        onTextChange={text => ownAnswer.changeDraft({ text })}
      />
    );
  }
  const state = listFieldStates(form).find(({ field }) => field.name === editor.activeFieldName);
  return state && state.field !== FIELDS.relativeFormulaMass ? (
    <NumberKeys text={state.text} onTextChange={text => editor.changeField(state, { text })} />
  ) : null;
}
