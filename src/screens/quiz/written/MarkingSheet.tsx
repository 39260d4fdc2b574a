import { useState, type ReactElement, type ReactNode } from 'react';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { RichText } from '../../../components/RichText';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { formatCount } from '../../../helpers/text/formatCount';
import {
  listMarksInLevel,
  listReachableLevels,
  type MarkLevel,
} from '../../../helpers/written/markLevels';
import type { WrittenQuestion } from '../../../types/questions';

type StepProps = { stepNumber: number; prompt: string; children: ReactNode; onBack?: () => void };

function MarkingStep({ stepNumber, prompt, children, onBack }: StepProps): ReactElement {
  useAnnouncement(prompt);
  return (
    <DoubleTapGuard>
      <Stack gap="lg">
        <Stack gap="xs">
          <Text preset="secondaryLabel" colour="textMuted">{`Step ${stepNumber} of 3`}</Text>
          <RichText preset="stem">{prompt}</RichText>
        </Stack>
        <ListCard>{children}</ListCard>
        {onBack && (
          <ChipRow>
            <Chip label="Previous step" icon="arrow-left" onPress={onBack} />
          </ChipRow>
        )}
      </Stack>
    </DoubleTapGuard>
  );
}

function formatLevel({ rank, minMark, maxMark }: MarkLevel): string {
  return rank === 0 ? 'No marks' : `Level ${rank}: ${minMark} to ${maxMark} marks`;
}

type Props = { question: WrittenQuestion; onMark(mark: number): void; onClose(): void };

/** Marks as an examiner does: the top-level test, then the level, then the mark within it. */
export function MarkingSheet({ question, onMark, onClose }: Props): ReactElement {
  const [passesTest, setPassesTest] = useState<boolean>();
  const [chosenLevel, setChosenLevel] = useState<MarkLevel>();

  function renderStep(): ReactElement {
    if (passesTest === undefined) {
      return (
        <MarkingStep stepNumber={1} prompt={question.topLevelTest}>
          <ListRow title="Yes" onPress={() => setPassesTest(true)} />
          <ListRow title="Not yet" onPress={() => setPassesTest(false)} />
        </MarkingStep>
      );
    }
    if (!chosenLevel) {
      return (
        <MarkingStep
          stepNumber={2}
          prompt={`${passesTest ? '' : 'That rules out the top level for now. '}Which level fits your whole answer best?`}
          onBack={() => setPassesTest(undefined)}
        >
          {listReachableLevels(question.style, passesTest).map(level => (
            <ListRow
              key={level.rank}
              title={formatLevel(level)}
              subtitle={level.descriptor}
              onPress={() => (level.rank === 0 ? onMark(0) : setChosenLevel(level))}
            />
          ))}
        </MarkingStep>
      );
    }
    return (
      <MarkingStep
        stepNumber={3}
        prompt={`How well does your answer fit Level ${chosenLevel.rank}?`}
        onBack={() => setChosenLevel(undefined)}
      >
        {listMarksInLevel(chosenLevel).map(({ mark, description }) => (
          <ListRow
            key={mark}
            title={formatCount(mark, 'mark')}
            subtitle={description}
            onPress={() => onMark(mark)}
          />
        ))}
      </MarkingStep>
    );
  }

  return (
    <Sheet title="Mark by level" scrollKey={`${passesTest}/${chosenLevel?.rank}`} onClose={onClose}>
      {renderStep()}
    </Sheet>
  );
}
