import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../../components/ListCard';
import { RichText } from '../../../components/RichText';
import { Stack } from '../../../components/Stack';
import { useFirstScreenful } from '../../../components/useFirstScreenful';
import { isInCourse } from '../../../helpers/course/isInCourse';
import { useContent } from '../../../providers/ContentProvider';
import { useAppSelector } from '../../../providers/StoreProvider';
import { selectCourseLevel } from '../../../store/selectors';
import { SPACING } from '../../../theme/metrics';
import type { Topic } from '../../../types/course';
import { EntryTitle } from './EntryTitle';

const VISIBLE_ROW_COUNT = 6;

export function DefinitionsSection({ topic }: { topic: Topic }): ReactElement {
  const level = useAppSelector(selectCourseLevel);
  const terms = useContent()
    .listTerms()
    .filter(term => term.topicId === topic.id && isInCourse(term, level));
  const shownTerms = useFirstScreenful(terms, VISIBLE_ROW_COUNT);
  return (
    <ListCard>
      {shownTerms.map(term => (
        <Stack key={term.id} gap="xs" style={styles.entry}>
          <EntryTitle title={term.term} tags={term} />
          <RichText colour="textMuted">{term.definition}</RichText>
        </Stack>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
