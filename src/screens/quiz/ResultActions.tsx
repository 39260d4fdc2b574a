import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';

/** Stacks buttons in portrait, and puts them side by side where height is scarce. */
export function ResultActions({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  if (height >= width) {
    return <Stack gap="sm">{children}</Stack>;
  }
  return <Row>{Children.map(children, button => button && <Stack fills>{button}</Stack>)}</Row>;
}
