import { useMemo, type ReactElement } from 'react';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { shuffleChoices } from '../../helpers/quiz/shuffleChoices';
import type { OrderingQuestion } from '../../types/questions';
import type { AnswerInputProps } from './answerInputProps';
import { ChoiceTile } from './ChoiceTile';
import { SortableList } from './SortableList';

function EndLabel({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <Row gap="xs">
      <Icon name={icon} colour="primary" size={18} />
      <Stack fills>
        <Text preset="secondaryLabel" colour="primary">
          {label}
        </Text>
      </Stack>
    </Row>
  );
}

export function OrderingInput({
  question,
  shuffleSeed,
  draft,
  answer,
  onDraftChange,
}: AnswerInputProps<OrderingQuestion>): ReactElement {
  const initialItems = useMemo(
    () => shuffleChoices(question, shuffleSeed),
    [question, shuffleSeed],
  );
  const given = answer ? answer.given : draft;
  // A content update can change the items under a draft, which could then never be put right.
  const isUsable =
    Array.isArray(given) &&
    (answer !== undefined || question.correct.every(item => given.includes(item)));
  const items = isUsable ? given : initialItems;
  return (
    <Stack gap="sm">
      {!answer && (
        <Text preset="secondary" colour="textMuted">
          Drag the handles, or tap two items to swap them.
        </Text>
      )}
      <EndLabel icon="arrow-collapse-up" label={question.firstLabel} />
      {answer ? (
        items.map((item, index) => (
          <ChoiceTile
            key={item}
            role="button"
            disabled
            text={item}
            marker={String(index + 1)}
            labelPrefix={`${index + 1}: `}
            state={item === question.correct[index] ? 'correct' : 'wrong'}
          />
        ))
      ) : (
        <SortableList items={items} onReorder={onDraftChange} />
      )}
      <EndLabel icon="arrow-collapse-down" label={question.lastLabel} />
    </Stack>
  );
}
