import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ChecklistBar } from '../../components/ChecklistBar';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { STATUS_APPEARANCE, STATUS_ORDER } from '../../components/statusAppearance';
import { Text } from '../../components/Text';
import { countStatuses, SECURE_RUN_LENGTH } from '../../helpers/checklist/checklistItems';
import type { ChecklistItem } from '../../types/checklist';

export function ChecklistSummary({ items }: { items: ChecklistItem[] }): ReactElement {
  const counts = countStatuses(items);
  return (
    <Card>
      <Text preset="heading">{`${counts.secure} of ${items.length} sections secure`}</Text>
      <ChecklistBar counts={counts} />
      <Row wraps gap="md">
        {STATUS_ORDER.map(status => {
          const { label, icon, colour } = STATUS_APPEARANCE[status];
          return (
            <Row key={status} gap="xs">
              <Icon name={icon} colour={colour} size={16} />
              <Text preset="captionLabel" colour={colour}>{`${label} ${counts[status]}`}</Text>
            </Row>
          );
        })}
      </Row>
      <Text preset="secondary" colour="textMuted">
        {`Get ${SECURE_RUN_LENGTH} right in a row to make a section secure. Tap one to read its note.`}
      </Text>
    </Card>
  );
}
