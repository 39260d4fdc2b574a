import type { ReactElement } from 'react';
import { ChecklistBar } from '../../components/ChecklistBar';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { countStatuses } from '../../helpers/checklist/checklistItems';
import { useAppNavigation } from '../../providers/useAppNavigation';
import { useChecklist } from '../../providers/useChecklist';
import type { Topic } from '../../types/course';

export function ChecklistLink({ topic }: { topic: Topic }): ReactElement {
  const navigation = useAppNavigation();
  const items = useChecklist(topic);
  const counts = countStatuses(items);
  const workSummary = counts.needsWork > 0 ? ` · ${counts.needsWork} to work on` : '';
  return (
    <ListCard>
      <ListRow
        title="Checklist"
        subtitle={`${counts.secure} of ${items.length} sections secure${workSummary}`}
        detail={<ChecklistBar counts={counts} />}
        onPress={() => navigation.navigate('Checklist', { topicId: topic.id })}
      />
    </ListCard>
  );
}
