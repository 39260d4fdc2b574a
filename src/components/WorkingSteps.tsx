import type { ReactElement } from 'react';
import type { Working } from '../helpers/notes/noteMarkup';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { Marker } from './Marker';
import { RichText } from './RichText';
import { Row } from './Row';
import { Stack } from './Stack';
import { useRevealedSteps } from './useRevealedSteps';

type Props = {
  working: Working;
  onTermPress?: (termId: string) => void;
  /** Called by the tap that reveals the last step, in presentation mode. */
  onRevealed?: () => void;
};

/** An explanation or worked example: its introduction, numbered steps and answer. */
export function WorkingSteps({
  working: { introduction, steps, conclusion, answer },
  onTermPress,
  onRevealed,
}: Props): ReactElement {
  const stepCount = steps.length + (answer ? 1 : 0);
  const { visibleCount, isComplete, revealNextStep } = useRevealedSteps(stepCount);
  const renderParagraph = (text: string): ReactElement => (
    <RichText key={text} onTermPress={onTermPress}>
      {text}
    </RichText>
  );
  return (
    <Stack gap="md">
      {introduction.map(renderParagraph)}
      {steps.slice(0, visibleCount).map((step, index) => (
        <Row key={index} gap="md" align="flex-start">
          <Marker text={String(index + 1)} />
          <Stack fills>{renderParagraph(step)}</Stack>
        </Row>
      ))}
      {isComplete && answer && (
        <Row gap="md">
          <Marker icon="check-bold" colour="success" surface="successSurface" />
          <Stack fills>
            <RichText preset="label" colour="success">
              {answer}
            </RichText>
          </Stack>
        </Row>
      )}
      {isComplete ? (
        conclusion.map(renderParagraph)
      ) : (
        <ChipRow>
          <Chip
            label={visibleCount < steps.length ? 'Show next step' : 'Show the answer'}
            icon="arrow-down"
            onPress={() => {
              revealNextStep();
              if (visibleCount + 1 === stepCount) {
                onRevealed?.();
              }
            }}
          />
        </ChipRow>
      )}
    </Stack>
  );
}
