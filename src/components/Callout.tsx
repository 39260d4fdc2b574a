import type { ReactElement, ReactNode } from 'react';
import type { ColourName } from '../theme/colours';
import { useTheme } from '../theme/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { RichText } from './RichText';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

const TONES = {
  tip: { surface: 'selected', colour: 'primary', icon: 'lightbulb-on-outline' },
  neutral: { surface: 'surfaceMuted', colour: 'text', icon: 'information-outline' },
  warning: { surface: 'warningSurface', colour: 'warning', icon: 'alert-circle-outline' },
  error: { surface: 'errorSurface', colour: 'error', icon: 'alert-outline' },
  success: { surface: 'successSurface', colour: 'success', icon: 'check-circle' },
} satisfies Record<string, { surface: ColourName; colour: ColourName; icon: IconName }>;

type CalloutTone = keyof typeof TONES;

type Props = {
  tone: CalloutTone;
  title: string;
  icon?: IconName;
  message?: string;
  children?: ReactNode;
};

export function Callout({ tone, title, icon, message, children }: Props): ReactElement {
  const { textScale } = useTheme();
  const { surface, colour, icon: toneIcon } = TONES[tone];
  return (
    <Card colour={surface}>
      <Row>
        <Icon name={icon ?? toneIcon} colour={colour} size={20 * textScale} />
        <Stack fills>
          <Text preset="label" colour={colour}>
            {title}
          </Text>
        </Stack>
      </Row>
      {message && <RichText>{message}</RichText>}
      {children}
    </Card>
  );
}
