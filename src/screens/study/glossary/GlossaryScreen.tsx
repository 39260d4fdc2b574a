import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { Stack } from '../../../components/Stack';
import { computeOnce } from '../../../helpers/collections/computeOnce';
import { isInCourse } from '../../../helpers/course/isInCourse';
import { groupTermsByLetter } from '../../../helpers/glossary/groupTermsByLetter';
import { createStudyIndex } from '../../../helpers/search/createStudyIndex';
import { useContent } from '../../../providers/ContentProvider';
import { useAppSelector } from '../../../providers/StoreProvider';
import { selectCourseLevel } from '../../../store/selectors';
import { SPACING } from '../../../theme/metrics';
import type { ScreenProps } from '../../../types/routes';
import { SearchResults } from '../SearchResults';
import { TermBrowser } from './TermBrowser';

export function GlossaryScreen({ navigation }: ScreenProps<'Glossary'>): ReactElement {
  const { listTerms } = useContent();
  const level = useAppSelector(selectCourseLevel);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const groups = useMemo(() => groupTermsByLetter(listTerms(), level), [listTerms, level]);
  const getIndex = useMemo(
    () =>
      computeOnce(() => {
        const courseTerms = groups.flatMap(group => group.terms);
        const otherTerms = listTerms().filter(term => !isInCourse(term, level));
        return createStudyIndex({ terms: [...courseTerms, ...otherTerms] }, level);
      }),
    [groups, listTerms, level],
  );
  return (
    <Screen
      hasList
      header={
        <Stack style={styles.header}>
          <Header title="Glossary" onBack={navigation.goBack} />
          <SearchField
            label="Search terms"
            query={query}
            onQueryChange={setQuery}
            onFocus={getIndex}
          />
        </Stack>
      }
    >
      {deferredQuery.trim() === '' ? (
        <TermBrowser groups={groups} />
      ) : (
        <SearchResults
          query={deferredQuery}
          emptyMessage="No term matches. Check the spelling, or try a shorter word."
          clearLabel="Show all terms"
          getIndex={getIndex}
          onQueryChange={setQuery}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });
