import type { ReactElement, ReactNode } from 'react';
import { Stack } from './Stack';
import { Text } from './Text';

type Props = {
  title: string;
  /** A quiet label over a group of rows, in place of a heading. */
  isMinor?: boolean;
  children: ReactNode;
};

export function Section({ title, isMinor, children }: Props): ReactElement {
  return (
    <Stack gap={isMinor ? 'sm' : 'md'}>
      <Text
        role="heading"
        aria-level={2}
        preset={isMinor ? 'secondaryLabel' : 'heading'}
        colour={isMinor ? 'textMuted' : 'text'}
      >
        {title}
      </Text>
      {children}
    </Stack>
  );
}
