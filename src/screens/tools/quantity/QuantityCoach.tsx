import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { BelowFold } from '../../../components/BelowFold';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useRevealedSteps } from '../../../components/useRevealedSteps';
import { createSavedSetup } from '../../../helpers/coaches/quantity/createSavedSetup';
import { describeMissingChoice } from '../../../helpers/coaches/quantity/describeMissingChoice';
import {
  listFieldStates,
  readQuantityForm,
} from '../../../helpers/coaches/quantity/readQuantityForm';
import { solveQuantitySetup } from '../../../helpers/coaches/quantity/solveQuantitySetup';
import type { CoachSetup } from '../../../types/coachSetup';
import type { QuantityCoachId, QuantityPhase } from '../../../types/quantityCoach';
import { CoachHeader } from '../CoachHeader';
import { PanedScreen } from '../PanedScreen';
import { UnsavedSetupGuard } from '../UnsavedSetupGuard';
import { ActiveFieldKeys } from './ActiveFieldKeys';
import { QuantityFooter } from './QuantityFooter';
import { SetupSteps } from './SetupSteps';
import { OWN_ANSWER_FIELD, useOwnAnswer } from './useOwnAnswer';
import { useQuantityEditor } from './useQuantityEditor';
import { useWorkingScroll } from './useWorkingScroll';
import { WorkingSection } from './WorkingSection';

type Props = { coach: QuantityCoachId; setup?: CoachSetup };

/** The Moles, Concentration and Gas volume coaches. A complete `setup` opens with its working. */
export function QuantityCoach({ coach, setup }: Props): ReactElement {
  const [phase, setPhase] = useState<QuantityPhase>(() =>
    setup && solveQuantitySetup(setup) ? 'revealed' : 'editing',
  );
  const ownAnswer = useOwnAnswer();
  const scrollRef = useRef<ScrollView>(null);
  const { setScrollPending, measureSetup, scrollToWorking } = useWorkingScroll(scrollRef);
  const editor = useQuantityEditor(setup ?? { coach, unknown: '', inputs: [] }, () => {
    setScrollPending(false);
    setPhase('editing');
  });
  const form = readQuantityForm(editor.setup);
  const solution = listFieldStates(form).some(editor.needsAcceptance)
    ? undefined
    : solveQuantitySetup(editor.setup);
  const reveal = useRevealedSteps(solution?.steps.length ?? 0);
  const missingMessage = describeMissingChoice(form);
  const hasReactionValues =
    form.reaction !== undefined && listFieldStates(form).some(({ text }) => text.trim() !== '');

  function showPhase(nextPhase: QuantityPhase): void {
    Keyboard.dismiss();
    editor.activateField(undefined);
    setScrollPending(true);
    reveal.resetSteps();
    setPhase(nextPhase);
  }

  function startAgain(): void {
    editor.changeSetup({ inputs: [], equationText: undefined });
    ownAnswer.changeDraft({ text: '', unit: undefined });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <>
      <PanedScreen
        scrollRef={scrollRef}
        header={<CoachHeader coach={coach} />}
        keys={
          (missingMessage || editor.activeFieldName) && (
            <Stack gap="sm">
              {/* The message comes before the keys, so that they never move under a finger. */}
              {missingMessage && (
                <Text preset="secondary" colour="warning" align="center">
                  {missingMessage}
                </Text>
              )}
              <ActiveFieldKeys phase={phase} form={form} editor={editor} ownAnswer={ownAnswer} />
            </Stack>
          )
        }
        footer={
          <QuantityFooter
            phase={phase}
            form={form}
            solution={solution}
            reveal={reveal}
            editor={editor}
            ownAnswer={ownAnswer}
            onPhaseChange={showPhase}
            onStartAgain={startAgain}
          />
        }
        first={<SetupSteps coach={coach} form={form} editor={editor} onLayout={measureSetup} />}
        second={
          <BelowFold>
            <WorkingSection
              key={phase}
              phase={phase}
              route={form.route}
              solution={solution}
              reveal={reveal}
              ownAnswer={ownAnswer}
              onAnswerFocus={() => editor.activateField(OWN_ANSWER_FIELD)}
              onLayout={scrollToWorking}
            />
          </BelowFold>
        }
      />
      <UnsavedSetupGuard setup={createSavedSetup(editor.setup)} isEnabled={hasReactionValues} />
    </>
  );
}
