import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type PressableProps } from 'react-native';
import type { IconName } from '../../components/Icon';
import { Marker } from '../../components/Marker';
import { RichText } from '../../components/RichText';
import { Stack } from '../../components/Stack';
import { TactilePressable } from '../../components/TactilePressable';
import { getPlainText } from '../../helpers/notes/inlineMarkup';
import { formatForSpeech } from '../../helpers/text/getSpokenText';
import type { ColourName } from '../../theme/colours';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

type Appearance = { face: ColourName; edge: ColourName; icon?: IconName; suffix?: string };

const APPEARANCES = {
  idle: { face: 'surface', edge: 'border' },
  selected: { face: 'selected', edge: 'primary' },
  correct: { face: 'successSurface', edge: 'success', icon: 'check-bold', suffix: ', correct' },
  wrong: { face: 'errorSurface', edge: 'error', icon: 'close-thick', suffix: ', wrong' },
} satisfies Record<string, Appearance>;

export type ChoiceState = keyof typeof APPEARANCES;

type Props = Pick<PressableProps, 'role' | 'aria-checked' | 'accessibilityHint' | 'disabled'> & {
  text: string;
  /** The option's letter or the item's position. */
  marker: string;
  /** Spoken before the text. */
  labelPrefix?: string;
  state: ChoiceState;
  trailing?: ReactNode;
  onPress?: () => void;
};

/** An option of a multiple-choice question or an item of an ordering question. */
export function ChoiceTile({
  text,
  marker,
  labelPrefix = '',
  state,
  trailing,
  ...pressableProps
}: Props): ReactElement {
  const { colours } = useTheme();
  const { face, edge, icon, suffix = '' }: Appearance = APPEARANCES[state];
  const plainText = getPlainText(text);
  return (
    <TactilePressable
      {...pressableProps}
      aria-label={`${labelPrefix}${formatForSpeech(plainText)}${suffix}`}
      faceColour={colours[face]}
      edgeColour={colours[edge]}
      borderColour={colours[edge]}
      faceStyle={styles.face}
    >
      {state === 'idle' ? (
        <Marker text={marker} />
      ) : (
        <Marker text={marker} icon={icon} colour="onPrimary" surface={edge} />
      )}
      <Stack fills>
        <RichText>{text}</RichText>
      </Stack>
      {trailing}
    </TactilePressable>
  );
}

const styles = StyleSheet.create({ face: { gap: SPACING.md, padding: SPACING.md } });
