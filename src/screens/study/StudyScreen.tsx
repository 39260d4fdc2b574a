import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Prerendered } from '../../components/Prerendered';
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
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  const [searchCount, setSearchCount] = useState(0);
  const getIndex = useMemo(
    () =>
      computeOnce(() =>
        createStudyIndex({ notes: listNotes(), terms: listTerms(), topics }, level),
      ),
    [listNotes, listTerms, topics, level],
  );
  const isSearching = query.trim() !== '';

  function changeQuery(newQuery: string): void {
    setQuery(newQuery);
    // Each search gets a new list, because iOS drops a hidden list's offset without a scroll event.
    if (newQuery.trim() === '') {
      setSearchCount(count => count + 1);
    }
  }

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
          <SearchField
            label="Search notes"
            query={query}
            onQueryChange={changeQuery}
            onFocus={() => setHasBeenFocused(true)}
          />
        </Stack>
      }
    >
      <View style={isSearching ? styles.hidden : styles.fill}>
        <TopicBrowser />
      </View>
      {/* Prerendering on focus keeps the index and the list out of the first keystroke. */}
      {(hasBeenFocused || isSearching) && (
        <Prerendered key={searchCount} isShown={isSearching} style={styles.fill}>
          <SearchResults
            hasTwoPanes
            query={query}
            getIndex={getIndex}
            onQueryChange={changeQuery}
          />
        </Prerendered>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
