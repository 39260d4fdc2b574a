import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, View, type ScrollView } from 'react-native';
import { Screen } from '../../../components/Screen';
import { TwoPanes } from '../../../components/TwoPanes';
import { useLayout } from '../../../components/useLayout';
import {
  listFieldStates,
  readQuantityForm,
} from '../../../helpers/coaches/quantity/readQuantityForm';
import { solveQuantitySetup } from '../../../helpers/coaches/quantity/solveQuantitySetup';
import { useTheme } from '../../../theme/theme';
import type { CoachSetup } from '../../../types/coachSetup';
import type { QuantityCoachId, QuantityPhase } from '../../../types/quantityCoach';
import { CoachHeader } from '../CoachHeader';
import { QuantityFooter } from './QuantityFooter';
import { SetupSteps } from './SetupSteps';
import { OWN_ANSWER_FIELD, useOwnAnswer } from './useOwnAnswer';
import { useQuantityEditor } from './useQuantityEditor';
import { WorkingSection } from './WorkingSection';

type Props = { coach: QuantityCoachId; setup?: CoachSetup };

/** The Moles, Concentration and Gas volume coaches. A complete `setup` opens with its working. */
export function QuantityCoach({ coach, setup }: Props): ReactElement {
  const { isWide } = useLayout();
  const { isMotionReduced } = useTheme();
  const [phase, setPhase] = useState<QuantityPhase>(() =>
    setup && solveQuantitySetup(setup) ? 'revealed' : 'editing',
  );
  const ownAnswer = useOwnAnswer();
  const scrollRef = useRef<ScrollView>(null);
  const setupHeightRef = useRef(0);
  const isScrollPendingRef = useRef(false);
  const editor = useQuantityEditor(setup ?? { coach, unknown: '', inputs: [] }, () => {
    isScrollPendingRef.current = false;
    setPhase('editing');
  });
  const form = readQuantityForm(editor.setup);
  const solution = listFieldStates(form).some(editor.needsAcceptance)
    ? undefined
    : solveQuantitySetup(editor.setup);

  function showPhase(nextPhase: QuantityPhase): void {
    Keyboard.dismiss();
    editor.activateField(undefined);
    isScrollPendingRef.current = true;
    setPhase(nextPhase);
  }

  function scrollToWorking(): void {
    if (isScrollPendingRef.current) {
      isScrollPendingRef.current = false;
      scrollRef.current?.scrollTo({
        y: isWide ? 0 : setupHeightRef.current,
        animated: !isMotionReduced,
      });
    }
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
          <View onLayout={event => (setupHeightRef.current = event.nativeEvent.layout.height)}>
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
