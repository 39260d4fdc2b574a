import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useLayout } from './useLayout';

export type RowLabelProps = {
  title: string;
  subtitle?: string;
  /** A decoration, which is omitted when the text is oversized. */
  leading?: ReactNode;
};

type Props = RowLabelProps & { children?: ReactNode };

/** The start of a list, choice or switch row. `children` go below the subtitle. */
export function RowLabel({ title, subtitle, leading, children }: Props): ReactElement {
  const { isTextOversized } = useLayout();
  return (
    <>
      {!isTextOversized && leading}
      <View style={styles.texts}>
        <Text preset="label">{title}</Text>
        {subtitle && (
          <Text preset="secondary" colour="textMuted">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: 2 } });
