import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FieldMessage } from '../../components/FieldMessage';
import { Stack } from '../../components/Stack';
import { UNLIKELY_VALUE_MESSAGE } from '../../helpers/coaches/quantity/quantities';

/** Omit `onAccept` for an unlikely result, which blocks nothing. */
export function UnlikelyValueNotice({ onAccept }: { onAccept?: () => void }): ReactElement {
  return (
    <Stack gap="sm">
      <FieldMessage tone="warning" message={UNLIKELY_VALUE_MESSAGE} />
      {onAccept && (
        <ChipRow>
          <Chip label="Use this value anyway" onPress={onAccept} />
        </ChipRow>
      )}
    </Stack>
  );
}
