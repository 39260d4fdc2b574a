import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon } from './Icon';
import { RowLabel, type RowLabelProps } from './RowLabel';
import { useLayout } from './useLayout';

type Props = RowLabelProps & {
  /** Shown below the subtitle, such as badges. */
  detail?: ReactNode;
  /** Replaces the chevron. It lies outside the row's touch target, so it can be a control. */
  trailing?: ReactNode;
  onPress(): void;
};

export function ListRow({
  title,
  subtitle,
  detail,
  leading,
  trailing,
  onPress,
}: Props): ReactElement {
  const { colours } = useTheme();
  const { isNarrow } = useLayout();
  const mainTarget = (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        trailing !== undefined && styles.besideTrailing,
        pressed && { backgroundColor: colours.surfaceMuted },
      ]}
    >
      <RowLabel title={title} subtitle={subtitle} leading={leading}>
        {detail}
      </RowLabel>
      {trailing === undefined && !isNarrow && <Icon name="chevron-right" colour="textMuted" />}
    </Pressable>
  );
  return trailing === undefined ? (
    mainTarget
  ) : (
    <View style={styles.row}>
      {mainTarget}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  target: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  besideTrailing: { flex: 1, paddingRight: SPACING.xs },
});
