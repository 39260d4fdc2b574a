import type { ReactElement } from 'react';
import { ChecklistBar } from '../../components/ChecklistBar';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useLayout } from '../../components/useLayout';
import { countStatuses } from '../../helpers/checklist/checklistItems';
import { joinDetails } from '../../helpers/text/joinDetails';
import { useAppNavigation } from '../../providers/useAppNavigation';
import { useChecklist } from '../../providers/useChecklist';
import type { Topic } from '../../types/course';

export function ChecklistLink({ topic }: { topic: Topic }): ReactElement {
  const navigation = useAppNavigation();
  const items = useChecklist(topic);
  const counts = countStatuses(items);
  const { isNarrow } = useLayout();
  const details = [
    `${counts.secure} of ${items.length} sections secure`,
    counts.needsWork > 0 && `${counts.needsWork} to work on`,
  ];
  return (
    <ListCard>
      <ListRow
        title="Checklist"
        subtitle={joinDetails(details, isNarrow)}
        detail={<ChecklistBar counts={counts} />}
        onPress={() => navigation.navigate('Checklist', { topicId: topic.id })}
      />
    </ListCard>
  );
}
