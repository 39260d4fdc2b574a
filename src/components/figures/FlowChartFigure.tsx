import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { FigureOfKind } from '../../types/figures';
import { Icon } from '../Icon';
import { RichText } from '../RichText';

const MAX_WIDTH = 440;

export function FlowChartFigure({ figure }: { figure: FigureOfKind<'flowChart'> }): ReactElement {
  const { colours } = useTheme();
  return (
    <View style={styles.chart}>
      {figure.steps.map(({ title, detail }, index) => (
        <Fragment key={index}>
          {index > 0 && <Icon name="arrow-down" size={20} colour="primary" />}
          <View style={[styles.step, { backgroundColor: colours.surfaceMuted }]}>
            <RichText preset="secondaryLabel" align="center">
              {title}
            </RichText>
            {detail !== undefined && (
              <RichText preset="secondary" colour="textMuted" align="center">
                {detail}
              </RichText>
            )}
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { width: '100%', maxWidth: MAX_WIDTH, alignItems: 'center', gap: 2 },
  step: { alignSelf: 'stretch', borderRadius: RADII.small, padding: SPACING.sm },
});
