import { useMemo, type ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { readClassCode } from '../../helpers/classCode/classCodes';
import { useContent } from '../../providers/ContentProvider';
import { useAppNavigation } from '../../providers/useAppNavigation';
import { TOPIC_COLOURS } from '../../theme/colours';

/** Reopens `code`. Renders nothing if a content update has invalidated it. */
export function LastClassCode({ code }: { code: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const content = useContent();
  const result = useMemo(() => readClassCode(code, content), [code, content]);
  if (!result.ok) {
    return null;
  }
  const topic = content.getTopic(result.value.topicId);
  return (
    <ListCard>
      <ListRow
        title="Show last code"
        subtitle={`${code} · ${topic.title}`}
        leading={<IconTile icon="history" colour={TOPIC_COLOURS[topic.id]} />}
        onPress={() => navigation.navigate('ClassCode', { code })}
      />
    </ListCard>
  );
}
