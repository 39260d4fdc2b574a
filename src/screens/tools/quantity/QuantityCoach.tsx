import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, View, type ScrollView } from 'react-native';
import { Screen } from '../../../components/Screen';
import { TwoPanes } from '../../../components/TwoPanes';
import {
  listFieldStates,
  readQuantityForm,
} from '../../../helpers/coaches/quantity/readQuantityForm';
import { solveQuantitySetup } from '../../../helpers/coaches/quantity/solveQuantitySetup';
import type { CoachSetup } from '../../../types/coachSetup';
import type { QuantityCoachId, QuantityPhase } from '../../../types/quantityCoach';
import { CoachHeader } from '../CoachHeader';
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

  function showPhase(nextPhase: QuantityPhase): void {
    Keyboard.dismiss();
    editor.activateField(undefined);
    setScrollPending(true);
    setPhase(nextPhase);
  }

  function startAgain(): void {
    editor.changeSetup({ inputs: [], equationText: undefined });
    ownAnswer.changeDraft({ text: '', unit: undefined });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      hasTwoPanes
      scrollRef={scrollRef}
      header={<CoachHeader coach={coach} />}
      keys={
        editor.activeFieldName && (
          <ActiveFieldKeys phase={phase} form={form} editor={editor} ownAnswer={ownAnswer} />
        )
      }
      footer={
        <QuantityFooter
          phase={phase}
          form={form}
          solution={solution}
          editor={editor}
          ownAnswer={ownAnswer}
          onPhaseChange={showPhase}
          onStartAgain={startAgain}
        />
      }
    >
      <TwoPanes
        first={
          <View onLayout={measureSetup}>
            <SetupSteps coach={coach} form={form} editor={editor} />
          </View>
        }
        second={
          <View key={phase} onLayout={scrollToWorking}>
            <WorkingSection
              phase={phase}
              route={form.route}
              solution={solution}
              ownAnswer={ownAnswer}
              onAnswerFocus={() => editor.activateField(OWN_ANSWER_FIELD)}
            />
          </View>
        }
      />
    </Screen>
  );
}
