import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Working } from '../helpers/notes/parseWorking';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { Marker } from './Marker';
import { NumberedSteps } from './NumberedSteps';
import { RichText } from './RichText';
import { Row } from './Row';
import { Stack } from './Stack';
import { useRevealedSteps } from './useRevealedSteps';

type Props = {
  working: Working;
  onTermPress?: (termId: string) => void;
};

/** An explanation or worked example: its introduction, numbered steps and answer. */
export function WorkingSteps({
  working: { introduction, steps, conclusion, answer },
  onTermPress,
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
      <NumberedSteps steps={steps.slice(0, visibleCount)} onTermPress={onTermPress} />
      {isComplete && answer && (
        <Row gap="md" align="flex-start">
          <Marker icon="check-bold" colour="success" surface="successSurface" />
          <Stack fills style={styles.answer}>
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
            onPress={revealNextStep}
          />
        </ChipRow>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ answer: { alignSelf: 'center' } });
