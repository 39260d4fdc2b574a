import type { ReactElement } from 'react';
import { Callout } from '../../../components/Callout';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { hasNextMessage, type ShownHint } from '../../../helpers/coaches/balancing/balancingState';
import { getPlainText } from '../../../helpers/notes/inlineMarkup';

type Props = { shownHint: ShownHint; onApply(): void };

export function HintCallout({ shownHint, onApply }: Props): ReactElement {
  const { hint, messages, messageIndex } = shownHint;
  const message = messages[messageIndex];
  useAnnouncement(message && getPlainText(message));
  return (
    <Callout tone="tip" title={`Hint ${messageIndex + 1} of ${messages.length}`} message={message}>
      {!hasNextMessage(shownHint) && hint.kind !== 'severalSolutions' && (
        <ChipRow>
          <Chip label="Make this change" icon="auto-fix" onPress={onApply} />
        </ChipRow>
      )}
    </Callout>
  );
}
