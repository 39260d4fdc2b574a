import type { ReactElement, ReactNode } from 'react';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useLayout } from './useLayout';

/** A section's heading beside a decorative `tile`, which is omitted when the text needs the width. */
export function TileHeading({ title, tile }: { title: string; tile: ReactNode }): ReactElement {
  const { isTextOversized } = useLayout();
  return (
    <Row gap="md">
      {!isTextOversized && tile}
      <Stack fills>
        <Text role="heading" aria-level={2} preset="heading">
          {title}
        </Text>
      </Stack>
    </Row>
  );
}
