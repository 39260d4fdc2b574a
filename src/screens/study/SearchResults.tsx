import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useAnnouncement } from '../../components/useAnnouncement';
import { isInCourse } from '../../helpers/course/isInCourse';
import type { StudyItem } from '../../helpers/search/createStudyIndex';
import { getExcerpt, searchEntries, type SearchEntry } from '../../helpers/search/searchIndex';
import { formatCount } from '../../helpers/text/formatCount';
import { useAppSelector } from '../../providers/StoreProvider';
import { useAppNavigation } from '../../providers/useAppNavigation';
import { selectCourseLevel } from '../../store/selectors';
import { TOPIC_COLOURS } from '../../theme/colours';
import type { GlossaryTerm } from '../../types/notes';
import { TermSheet } from './TermSheet';

/** A keystroke updates this many results at once. The rest follow in an interruptible render. */
const IMMEDIATE_RESULT_COUNT = 4;

type RowProps = { item: StudyItem; excerpt: string; onTermPress(term: GlossaryTerm): void };

const ResultRow = memo(function ResultRow({ item, excerpt, onTermPress }: RowProps): ReactElement {
  const navigation = useAppNavigation();
  const isTerm = 'term' in item;

  function openItem(): void {
    Keyboard.dismiss();
    if ('term' in item) {
      onTermPress(item);
    } else {
      navigation.navigate('Note', { noteId: item.id });
    }
  }

  return (
    <ListRow
      title={isTerm ? item.term : item.title}
      subtitle={excerpt}
      leading={
        <Icon
          name={isTerm ? 'alphabetical-variant' : 'book-open-page-variant-outline'}
          colour={TOPIC_COLOURS[item.topicId]}
        />
      }
      onPress={openItem}
    />
  );
});

type Props = {
  query: string;
  emptyMessage?: string;
  /** Labels the button that clears a query with no results. */
  clearLabel?: string;
  hasTwoPanes?: boolean;
  getIndex(): SearchEntry<StudyItem>[];
  onQueryChange(query: string): void;
};

export const SearchResults = memo(function SearchResults({
  query,
  emptyMessage = 'Check the spelling, or try a shorter word or a formula such as CO2.',
  clearLabel = 'Show all topics',
  hasTwoPanes,
  getIndex,
  onQueryChange,
}: Props): ReactElement {
  const level = useAppSelector(selectCourseLevel);
  const [unfilteredQuery, setUnfilteredQuery] = useState<string>();
  const allMatches = useMemo(() => searchEntries(getIndex(), query), [getIndex, query]);
  const matches = useMemo(
    () =>
      query === unfilteredQuery
        ? allMatches
        : allMatches.filter(match => isInCourse(match.entry.item, level)),
    [allMatches, level, query, unfilteredQuery],
  );
  const deferredMatches = useDeferredValue(matches, []);
  const [term, setTerm] = useState<GlossaryTerm>();
  useAnnouncement(formatCount(matches.length, 'result'));
  return (
    <>
      <CardList
        hasTwoPanes={hasTwoPanes}
        items={[
          ...matches.slice(0, IMMEDIATE_RESULT_COUNT),
          ...deferredMatches.slice(IMMEDIATE_RESULT_COUNT, matches.length),
        ]}
        scrollKey={query}
        // Rows hold no state, so keying by position updates them in place as the results change.
        getKey={(_match, index) => String(index)}
        renderItem={match => (
          <ResultRow item={match.entry.item} excerpt={getExcerpt(match)} onTermPress={setTerm} />
        )}
        empty={
          allMatches.length > 0 ? (
            <EmptyState
              isCompact
              title="Not in your course"
              message={`Found ${formatCount(allMatches.length, 'result')} in Higher or separate Chemistry, which your exams do not cover.`}
              actionLabel="Show anyway"
              onAction={() => setUnfilteredQuery(query)}
            />
          ) : (
            <EmptyState
              isCompact
              title="Nothing found"
              message={emptyMessage}
              actionLabel={clearLabel}
              onAction={() => onQueryChange('')}
            />
          )
        }
      />
      {term && <TermSheet term={term} linksToTopic onClose={() => setTerm(undefined)} />}
    </>
  );
});
