import type { ReactElement } from 'react';
import { Callout } from '../../../components/Callout';
import { NumberField } from '../../../components/NumberField';
import { UnitPicker } from '../../../components/UnitPicker';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { RESULT_FIGURE_COUNT } from '../../../helpers/coaches/quantity/solveQuantitySetup';
import { describeMistake } from '../../../helpers/marking/describeMistake';
import { listUnitChoices } from '../../../helpers/units/listUnitChoices';
import type { Unit } from '../../../types/units';
import type { OwnAnswer } from './useOwnAnswer';

const UNDIAGNOSED_ADVICE = 'Go through the method below one line at a time, then check again.';

type Props = { ownAnswer: OwnAnswer; expectedUnit: Unit | undefined; onFocus(): void };

export function OwnAnswerView({ ownAnswer, expectedUnit, onFocus }: Props): ReactElement {
  const { draft, error, marking, changeDraft } = ownAnswer;
  const advice =
    marking && (marking.mistake ? describeMistake(marking.mistake) : UNDIAGNOSED_ADVICE);
  useAnnouncement(advice && `Not quite. ${advice}`);
  return (
    <>
      <NumberField
        label={`Your answer, to ${RESULT_FIGURE_COUNT} significant figures`}
        value={draft.text}
        tone={marking && 'error'}
        message={error}
        trailing={
          expectedUnit && (
            <UnitPicker
              label="Unit"
              units={listUnitChoices(expectedUnit)}
              unit={draft.unit}
              onUnitChange={unit => changeDraft({ unit })}
            />
          )
        }
        onChangeText={text => changeDraft({ text })}
        onFocus={onFocus}
      />
      {advice && <Callout tone="error" icon="close-circle" title="Not quite" message={advice} />}
    </>
  );
}
