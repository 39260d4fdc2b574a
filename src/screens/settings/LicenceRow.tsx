import { useState, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Licence } from '../../types/licences';
import licenceIndex from './licences.json';

export function LicenceRow({ name, licenceId, paragraphIndices }: Licence): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow title={name} subtitle={licenceId} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Licence" onClose={() => setIsOpen(false)}>
          <Stack gap="md">
            <Text preset="label">{name}</Text>
            {paragraphIndices.map((paragraphIndex, index) => (
              <Text key={index} preset="secondary" colour="textMuted">
                {licenceIndex.paragraphs[paragraphIndex]}
              </Text>
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
