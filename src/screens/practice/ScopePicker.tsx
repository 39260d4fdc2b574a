import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceRow } from '../../components/ChoiceRow';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ScrollIntoView } from '../../components/ScrollIntoView';
import { Section } from '../../components/Section';
import { listCourseSubtopics } from '../../helpers/course/courseSections';
import { getPracticalNumber } from '../../helpers/course/getPracticalNumber';
import { getSectionTitle } from '../../helpers/course/resolveQuizScope';
import { useCourseNotes } from '../../providers/useCourseNotes';
import { TOPIC_COLOURS } from '../../theme/colours';
import { CONTROL_HEIGHT, SPACING } from '../../theme/metrics';
import type { CourseLevel, Topic } from '../../types/course';
import type { QuizScope } from '../../types/quizSetup';
import { SubtopicRow } from './SubtopicRow';

const ICONS: Record<QuizScope['kind'], IconName> = {
  section: 'target',
  topic: 'view-grid-outline',
  subtopics: 'format-list-checks',
  practical: 'beaker-outline',
};

type Props = {
  topic: Topic;
  level: CourseLevel;
  /** The scope that the screen opened with. It stays among the options. */
  initialScope: QuizScope;
  scope: QuizScope;
  onChange(scope: QuizScope): void;
};

function getScopeKey(scope: QuizScope): string {
  return scope.kind === 'practical' ? scope.practicalId : scope.kind;
}

export function ScopePicker({ topic, level, initialScope, scope, onChange }: Props): ReactElement {
  const subtopics = listCourseSubtopics(topic, level);
  const practicals = useCourseNotes('practical')
    .filter(note => note.topicId === topic.id)
    .sort(
      (left, right) => getPracticalNumber(left.practicalId) - getPracticalNumber(right.practicalId),
    );

  function renderOption(option: QuizScope, title: string, subtitle: string): ReactElement {
    const isChecked = getScopeKey(option) === getScopeKey(scope);
    return (
      <ChoiceRow
        key={getScopeKey(option)}
        role="radio"
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={ICONS[option.kind]} colour={TOPIC_COLOURS[topic.id]} />}
        isChecked={isChecked}
        onPress={() => onChange(isChecked ? scope : option)}
      />
    );
  }

  /** Scrolls to the first row, because a small phone shows none of them below their option. */
  function renderSubtopics(checkedIds: string[]): ReactElement[] {
    return subtopics.map((subtopic, index) => {
      const row = (
        <SubtopicRow
          subtopic={subtopic}
          subtopicIds={checkedIds}
          onChange={subtopicIds => onChange({ kind: 'subtopics', subtopicIds })}
        />
      );
      return (
        <View key={subtopic.id} style={styles.subtopic}>
          {index === 0 ? <ScrollIntoView maxHeight={CONTROL_HEIGHT}>{row}</ScrollIntoView> : row}
        </View>
      );
    });
  }

  const wholeTopicOption = renderOption({ kind: 'topic' }, 'Whole topic', 'Counts for best score');
  return (
    <Section title="Questions from" isMinor>
      {initialScope.kind === 'section' ? (
        <ListCard>
          {renderOption(initialScope, getSectionTitle(topic, initialScope.specRef), 'One section')}
          {wholeTopicOption}
        </ListCard>
      ) : (
        <ListCard>
          {wholeTopicOption}
          {subtopics.length > 1 &&
            renderOption(
              { kind: 'subtopics', subtopicIds: [] },
              'Choose subtopics',
              'Pick one or more',
            )}
          {scope.kind === 'subtopics' && renderSubtopics(scope.subtopicIds)}
          {practicals.map(({ practicalId, title }) =>
            renderOption(
              { kind: 'practical', practicalId },
              title,
              `Required practical ${getPracticalNumber(practicalId)}`,
            ),
          )}
        </ListCard>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ subtopic: { paddingLeft: SPACING.xl } });
