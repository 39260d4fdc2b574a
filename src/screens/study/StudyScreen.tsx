import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { computeOnce } from '../../helpers/collections/computeOnce';
import { createStudyIndex } from '../../helpers/search/createStudyIndex';
import { useContent } from '../../providers/ContentProvider';
import { useAppSelector } from '../../providers/StoreProvider';
import { selectCourseLevel } from '../../store/selectors';
import { SPACING } from '../../theme/metrics';
import { SearchResults } from './SearchResults';
import { TopicBrowser } from './TopicBrowser';

export function StudyScreen(): ReactElement {
  const { listNotes, listTerms, topics } = useContent();
  const level = useAppSelector(selectCourseLevel);
  const [query, setQuery] = useState('');
  const getIndex = useMemo(
    () =>
      computeOnce(() =>
        createStudyIndex({ notes: listNotes(), terms: listTerms(), topics }, level),
      ),
    [listNotes, listTerms, topics, level],
  );
  const isSearching = query.trim() !== '';
  return (
    <Screen
      isTab
      hasList
      hasTwoPanes
      header={
        <Stack gap="md" style={styles.header}>
          <Text role="heading" preset="title">
            Study
          </Text>
          {/* Building the index on focus keeps it out of the first keystroke. */}
          <SearchField
            label="Search notes"
            query={query}
            onQueryChange={setQuery}
            onFocus={getIndex}
          />
        </Stack>
      }
    >
      <View style={isSearching ? styles.hidden : styles.fill}>
        <TopicBrowser />
      </View>
      {isSearching && <SearchResults query={query} getIndex={getIndex} onQueryChange={setQuery} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
