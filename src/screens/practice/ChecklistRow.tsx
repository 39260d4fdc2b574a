import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { STATUS_APPEARANCE } from '../../components/statusAppearance';
import { Text } from '../../components/Text';
import { countAnswersToSecure } from '../../helpers/checklist/checklistItems';
import { formatForSpeech } from '../../helpers/text/getSpokenText';
import { useAppNavigation } from '../../providers/useAppNavigation';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { ChecklistItem } from '../../types/checklist';
import { useSectionNotes } from './useSectionNotes';

function describeStatus({ status, results }: ChecklistItem): string {
  const { label } = STATUS_APPEARANCE[status];
  return status === 'needsWork'
    ? `${label} · ${countAnswersToSecure(results)}\u00A0to\u00A0go`
    : label;
}

/** The row opens the section's first note, and its button opens the section's questions. */
export const ChecklistRow = memo(function ChecklistRow({
  item,
}: {
  item: ChecklistItem;
}): ReactElement {
  const { topicId, section, status } = item;
  const navigation = useAppNavigation();
  const { colours } = useTheme();
  const [firstNote] = useSectionNotes(section.specRef);
  const { icon, colour } = STATUS_APPEARANCE[status];
  const openQuiz = (): void =>
    navigation.navigate('QuizSetup', { topicId, specRef: section.specRef });
  return (
    <ListRow
      title={section.title}
      leading={<Icon name={icon} colour={colour} />}
      detail={
        <Text preset="secondary" colour={colour}>
          {describeStatus(item)}
        </Text>
      }
      trailing={
        <Pressable
          role="button"
          aria-label={`Quiz on ${formatForSpeech(section.title)}`}
          onPress={openQuiz}
          style={({ pressed }) => [
            styles.quizButton,
            { backgroundColor: pressed ? colours.border : colours.surfaceMuted },
          ]}
        >
          <Text preset="secondaryLabel" colour="primary" maxFontSizeMultiplier={1.4}>
            Quiz
          </Text>
        </Pressable>
      }
      onPress={firstNote ? () => navigation.navigate('Note', { noteId: firstNote.id }) : openQuiz}
    />
  );
});

const styles = StyleSheet.create({
  quizButton: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginRight: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
});
