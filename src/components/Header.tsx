import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { MAX_TITLE_FONT_SCALE, Text } from './Text';

type Props = {
  title?: string;
  /** Usually an `IconButton`. */
  action?: ReactNode;
  onBack(): void;
};

export function Header({ title, action, onBack }: Props): ReactElement {
  return (
    <Row style={styles.bar}>
      <IconButton icon="chevron-left" label="Back" size={30} onPress={() => onBack()} />
      <View style={styles.title}>
        {title && (
          <Text
            preset="label"
            role="heading"
            align="center"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -SPACING.md, paddingVertical: SPACING.xs },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
});
