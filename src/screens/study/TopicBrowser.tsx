import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { TopicRow } from '../../components/TopicRow';
import { TopicsByPaper } from '../../components/TopicsByPaper';
import { useLayout } from '../../components/useLayout';
import { describeMastery } from '../../helpers/progress/mastery';
import { formatCount } from '../../helpers/text/formatCount';
import { joinDetails } from '../../helpers/text/joinDetails';
import { useContent } from '../../providers/ContentProvider';
import { useDeferredSelector } from '../../providers/StoreProvider';
import { useAppNavigation } from '../../providers/useAppNavigation';
import { useTopicOpener } from '../../providers/useTopicOpener';
import { useCourseNotes } from '../../providers/useCourseNotes';
import { SPACING } from '../../theme/metrics';

export const TopicBrowser = memo(function TopicBrowser(): ReactElement {
  const navigation = useAppNavigation();
  const openTopic = useTopicOpener('Topic');
  const { topics } = useContent();
  const { columnStyle, isWide, isNarrow } = useLayout(true);
  const masteryByTopic = useDeferredSelector(state => state.mastery.topics);
  const notes = useCourseNotes('note');
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[columnStyle, styles.content]}
    >
      <ChipRow>
        <Chip
          grows={!isWide}
          label="Bookmarks"
          icon={isNarrow ? undefined : 'star'}
          iconColour="star"
          onPress={() => navigation.navigate('Bookmarks')}
        />
        <Chip grows={!isWide} label="Glossary" onPress={() => navigation.navigate('Glossary')} />
        <Chip
          grows={!isWide}
          label="Exam Skills"
          onPress={() => navigation.navigate('ExamSkills')}
        />
      </ChipRow>
      <TopicsByPaper
        topics={topics}
        renderTopic={topic => (
          <TopicRow
            key={topic.id}
            topic={topic}
            mastery={masteryByTopic[topic.id]}
            subtitle={joinDetails(
              [
                formatCount(notes.filter(note => note.topicId === topic.id).length, 'note'),
                describeMastery(masteryByTopic[topic.id]),
              ],
              isNarrow,
            )}
            onPress={openTopic}
          />
        )}
      />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xxl },
});
