import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { STATUS_APPEARANCE } from '../../components/statusAppearance';
import { Text } from '../../components/Text';
import { getSpokenText } from '../../helpers/text/getSpokenText';
import { useAppNavigation } from '../../providers/useAppNavigation';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { ChecklistItem } from '../../types/checklist';
import { useSectionNotes } from './useSectionNotes';

function describeResults(results: boolean[]): string {
  return results.length === 0
    ? ''
    : ` · ${results.filter(Boolean).length} of ${results.length} right`;
}

/** The row opens the section's first note, and its button opens the section's questions. */
export const ChecklistRow = memo(function ChecklistRow({
  item: { topicId, section, status, results },
}: {
  item: ChecklistItem;
}): ReactElement {
  const navigation = useAppNavigation();
  const { colours } = useTheme();
  const [firstNote] = useSectionNotes(section.specRef);
  const { label, icon, colour } = STATUS_APPEARANCE[status];
  const openQuiz = (): void =>
    navigation.navigate('QuizSetup', { topicId, specRef: section.specRef });
  return (
    <ListRow
      title={section.title}
      leading={<Icon name={icon} colour={colour} />}
      detail={
        <Text preset="secondary" colour={colour}>
          {`${label}${describeResults(results)}`}
        </Text>
      }
      trailing={
        <Pressable
          role="button"
          aria-label={`Quiz on ${getSpokenText(section.title) ?? section.title}`}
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
