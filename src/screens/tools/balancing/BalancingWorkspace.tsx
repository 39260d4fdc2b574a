import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, type ScrollView } from 'react-native';
import { Button } from '../../../components/Button';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { TwoPanes } from '../../../components/TwoPanes';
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
import { CollapsibleButton } from '../CollapsibleButton';
import { SaveWorkingButton } from '../SaveWorkingButton';
import { useScrollToEnd } from '../useScrollToEnd';
import { AtomTable } from './AtomTable';
import { BalancingFeedback } from './BalancingFeedback';
import { CoefficientSteppers } from './CoefficientSteppers';
import { EquationBar } from './EquationBar';
import { EquationNotices } from './EquationNotices';
import { HintCallout } from './HintCallout';

/** In a shorter window, a hint fits under the steppers only if the equation bar scrolls away. */
const MIN_UNSCROLLED_HINT_HEIGHT = 720;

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
  const { height, fontScale } = useWindowDimensions();
  const isShort = height / fontScale < MIN_UNSCROLLED_HINT_HEIGHT;
  const steppersTopRef = useRef(0);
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
  useScrollToEnd(scrollRef, isSolved);
  useEffect(() => {
    if (shownHint) {
      scrollRef.current?.scrollTo({
        y: isShort ? steppersTopRef.current : 0,
        animated: !isMotionReduced,
      });
    }
  }, [shownHint, isShort, isMotionReduced]);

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
        <DoubleTapGuard>
          <Row align="stretch">
            <CollapsibleButton
              label="New equation"
              icon="playlist-plus"
              onPress={() => onEdit('')}
            />
            {status === 'balanced' ? saveButton : nextStepButton}
          </Row>
        </DoubleTapGuard>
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
                onLayout={({ nativeEvent }) => {
                  steppersTopRef.current = nativeEvent.layout.y;
                }}
              />
            )}
            {shownHint && <HintCallout shownHint={shownHint} onApply={() => setState(applyHint)} />}
          </>
        }
        second={
          <>
            <AtomTable equation={equation} coefficients={coefficients} />
            {!shownHint && !isOverLimit && analysis.kind !== 'unsolvable' && (
              <BalancingFeedback status={status} equationText={equationText} />
            )}
            {status !== 'balanced' && !shownHint && <Row>{saveButton}</Row>}
          </>
        }
      />
    </Screen>
  );
}
