import { useState, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Licence } from '../../types/licences';

export function LicenceRow({ name, licenceId, paragraphs }: Licence): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow title={name} subtitle={licenceId} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Licence" onClose={() => setIsOpen(false)}>
          <Stack gap="md">
            <Text preset="label">{name}</Text>
            {paragraphs.map((paragraph, index) => (
              <Text key={index} preset="secondary" colour="textMuted">
                {paragraph}
              </Text>
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
