import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BelowFold } from '../../components/BelowFold';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { ChoiceChips } from '../../components/ChoiceChips';
import { EmptyState } from '../../components/EmptyState';
import { FieldMessage } from '../../components/FieldMessage';
import { ResetProgressButton } from '../../components/ResetProgressButton';
import { Stack } from '../../components/Stack';
import { useFirstScreenful } from '../../components/useFirstScreenful';
import { useLayout } from '../../components/useLayout';
import { useContent } from '../../providers/ContentProvider';
import { useAppSelector } from '../../providers/StoreProvider';
import { useAppNavigation } from '../../providers/useAppNavigation';
import { useProgressReset } from '../../providers/useProgressReset';
import { SPACING } from '../../theme/metrics';
import type { FinishedAttempt } from '../../types/attempts';
import type { Topic } from '../../types/course';
import type { CoachSession } from '../../types/learnerData';
import { AttemptRow } from './AttemptRow';
import { MasteryRow } from './MasteryRow';
import { ProgressOverview } from './ProgressOverview';
import { useHistory } from './useHistory';
import { WorkingRow } from './WorkingRow';

const LIST_CHOICES = [
  { value: 'topics', label: 'Topics', shortLabel: 'Topics' },
  { value: 'history', label: 'Quiz history', shortLabel: 'History' },
  { value: 'workings', label: 'Saved workings', shortLabel: 'Workings' },
] as const;

/** A list starts this short, so that years of history do not precede the reset button. */
const COLLAPSED_ROW_COUNT = 10;
const SHOW_MORE_ROW_COUNT = 100;
/** The rows that a tall phone shows below the overview without scrolling. */
const VISIBLE_ROW_COUNT = 2;

type ListName = (typeof LIST_CHOICES)[number]['value'];
type Entry = FinishedAttempt | CoachSession | Topic;

function renderEntry(entry: Entry): ReactElement {
  if ('source' in entry) {
    return <AttemptRow attempt={entry} />;
  }
  return 'coach' in entry ? <WorkingRow session={entry} /> : <MasteryRow topic={entry} />;
}

/**
 * One virtualised list serves every choice, so switching keeps the scroll offset. On a wide screen
 * the overview and the topics are in the other pane, and are left out here.
 */
export function ProgressList(): ReactElement {
  const navigation = useAppNavigation();
  const resetProgress = useProgressReset();
  const { isNarrow, isWide } = useLayout();
  const { topics } = useContent();
  const [shownCount, setShownCount] = useState(COLLAPSED_ROW_COUNT);
  const workings = useAppSelector(state => state.coachSessions.items);
  const [chosenListName, setChosenListName] = useState<ListName>('topics');
  const choices = LIST_CHOICES.filter(({ value }) => !isWide || value !== 'topics');
  const listName = isWide && chosenListName === 'topics' ? 'history' : chosenListName;
  const historyCount = listName === 'history' ? shownCount : COLLAPSED_ROW_COUNT;
  const { attempts: history, hasOlder, faultMessage } = useHistory(historyCount);
  const entries: Entry[] = { history, workings, topics }[listName];
  const hasMore = entries.length > shownCount || (listName === 'history' && hasOlder);
  const shownEntries = useFirstScreenful(
    entries.slice(0, shownCount),
    isWide ? COLLAPSED_ROW_COUNT : VISIBLE_ROW_COUNT,
  );

  function chooseList(name: ListName): void {
    setChosenListName(name);
    setShownCount(COLLAPSED_ROW_COUNT);
  }

  return (
    <CardList<Entry>
      items={shownEntries}
      getKey={entry => entry.id}
      renderItem={renderEntry}
      header={
        <Stack gap="lg" style={styles.header}>
          {!isWide && <ProgressOverview />}
          <ChoiceChips
            label="List to show"
            layout="fill"
            choices={choices.map(({ value, label, shortLabel }) => ({
              value,
              label: isNarrow ? shortLabel : label,
            }))}
            value={listName}
            onChange={chooseList}
          />
        </Stack>
      }
      empty={
        listName === 'history' ? (
          <EmptyState
            isCompact
            title="No quizzes yet"
            message="Every quiz and challenge you take is kept here, with its answers."
            actionLabel="Take a quiz"
            onAction={() => navigation.popTo('Tabs', { screen: 'Practice' })}
          />
        ) : (
          <EmptyState
            isCompact
            title="No saved workings yet"
            message="Tap Save working in any coach to keep a calculation here."
            actionLabel="Open a coach"
            onAction={() => navigation.popTo('Tabs', { screen: 'Tools' })}
          />
        )
      }
      footer={
        <BelowFold>
          <Stack gap="xxl" style={styles.footer}>
            {listName === 'history' && faultMessage && (
              <FieldMessage tone="warning" message={faultMessage} />
            )}
            {hasMore && (
              <Button
                label="Show more"
                variant="secondary"
                onPress={() => setShownCount(shownCount + SHOW_MORE_ROW_COUNT)}
              />
            )}
            <ResetProgressButton onReset={resetProgress} />
          </Stack>
        </BelowFold>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.md },
  footer: { marginTop: SPACING.lg },
});
