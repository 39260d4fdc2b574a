import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatForSpeech } from '../../helpers/text/getSpokenText';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { FigureOfKind } from '../../types/figures';
import { Icon } from '../Icon';
import { RichText } from '../RichText';

const MAX_WIDTH = 440;

export function FlowChartFigure({ figure }: { figure: FigureOfKind<'flowChart'> }): ReactElement {
  const { colours, textScale } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={formatForSpeech(figure.description)}
      style={[styles.chart, { maxWidth: MAX_WIDTH * textScale }]}
    >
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
  chart: {
    width: '100%',
    alignSelf: 'center',
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.xs,
  },
  step: { alignSelf: 'stretch', borderRadius: RADII.small, padding: SPACING.sm },
});
