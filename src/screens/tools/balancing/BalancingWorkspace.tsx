import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { TwoPanes } from '../../../components/TwoPanes';
import { useLayout } from '../../../components/useLayout';
import { formatEquation } from '../../../helpers/chemistry/formatEquation';
import { getBalanceStatus } from '../../../helpers/chemistry/getBalanceStatus';
import {
  applyHint,
  hasNextMessage,
  showNextHint,
  stepCoefficient,
  type BalancingState,
  type ShownHint,
} from '../../../helpers/coaches/balancing/balancingState';
import { useServices } from '../../../providers/ServicesProvider';
import { useTheme } from '../../../theme/theme';
import { CoachHeader } from '../CoachHeader';
import { SaveWorkingButton } from '../SaveWorkingButton';
import { AtomTable } from './AtomTable';
import { BalancingFeedback } from './BalancingFeedback';
import { CoefficientSteppers } from './CoefficientSteppers';
import { EquationBar } from './EquationBar';
import { EquationNotices } from './EquationNotices';

/** One element for every render, so that a stepper tap skips the header. */
const HEADER = <CoachHeader coach="balancing" />;

function getHintLabel(shownHint: ShownHint | undefined): string {
  if (!shownHint) {
    return 'Hint';
  }
  return hasNextMessage(shownHint) ? 'Next hint' : 'Repeat hint';
}

type Props = { initialState: BalancingState; onEdit(text: string): void };

export function BalancingWorkspace({ initialState, onEdit }: Props): ReactElement {
  const { haptics } = useServices();
  const { isMotionReduced } = useTheme();
  const { isNarrow } = useLayout();
  const scrollRef = useRef<ScrollView>(null);
  const [state, setState] = useState(initialState);
  const { equation, analysis, coefficients, isClamped, shownHint } = state;
  const status = getBalanceStatus(equation, coefficients);
  const isOverLimit = analysis.kind === 'overLimit';
  const isSolved = status === 'balanced' && !isOverLimit;
  const equationText = formatEquation(equation, isOverLimit ? undefined : coefficients);

  const changeCoefficient = useCallback((speciesIndex: number, increment: number) => {
    setState(current => stepCoefficient(current, speciesIndex, increment));
  }, []);
  useEffect(() => {
    if (isSolved) {
      haptics.playFeedback('success');
    }
  }, [haptics, isSolved]);
  useEffect(() => {
    if (!shownHint && !isSolved) {
      return undefined;
    }
    // The feedback is below the table, and is laid out by the next frame.
    const frameId = requestAnimationFrame(() =>
      scrollRef.current?.scrollToEnd({ animated: !isMotionReduced }),
    );
    return () => cancelAnimationFrame(frameId);
  }, [shownHint, isSolved, isMotionReduced]);

  const hint = shownHint?.hint;
  const isSpeciesNamed = shownHint && shownHint.messageIndex > 0 && hint && 'speciesIndex' in hint;
  const saveButton = (
    <SaveWorkingButton
      working={{ coach: 'balancing', unknown: 'coefficients', inputs: [], equationText }}
      defaultLabel={status === 'balanced' ? 'Balanced equation' : 'Equation to balance'}
      variant={status === 'balanced' ? 'primary' : 'secondary'}
    />
  );
  const nextStepButton =
    analysis.kind === 'unsolvable' ? (
      <Button fills label="Fix equation" onPress={() => onEdit(equationText)} />
    ) : (
      <Button fills label={getHintLabel(shownHint)} onPress={() => setState(showNextHint)} />
    );

  return (
    <Screen
      hasTwoPanes
      scrollRef={scrollRef}
      header={HEADER}
      footer={
        <Row gap="md">
          <Button
            label="New equation"
            variant="secondary"
            icon={isNarrow ? 'playlist-plus' : undefined}
            isIconOnly={isNarrow}
            onPress={() => onEdit('')}
          />
          {status === 'balanced' ? saveButton : nextStepButton}
        </Row>
      }
    >
      <TwoPanes
        first={
          <>
            <EquationBar text={equationText} onPress={() => onEdit(equationText)} />
            <EquationNotices equation={equation} analysis={analysis} isClamped={isClamped} />
            {!isOverLimit && (
              <CoefficientSteppers
                equation={equation}
                coefficients={coefficients}
                highlightedIndex={isSpeciesNamed ? hint.speciesIndex : undefined}
                onStep={changeCoefficient}
              />
            )}
          </>
        }
        second={
          <>
            <AtomTable equation={equation} coefficients={coefficients} />
            {!isOverLimit && analysis.kind !== 'unsolvable' && (
              <BalancingFeedback
                status={status}
                equationText={equationText}
                shownHint={shownHint}
                onApplyHint={() => setState(applyHint)}
              />
            )}
            {status !== 'balanced' && !shownHint && <Row>{saveButton}</Row>}
          </>
        }
      />
    </Screen>
  );
}
