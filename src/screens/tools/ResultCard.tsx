import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { RichText } from '../../components/RichText';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';

type Props = { title: string; icon?: IconName; value: string; unit?: string; note: string };

/** A coach's answer. */
export function ResultCard({ title, icon, value, unit, note }: Props): ReactElement {
  useAnnouncement(`${title}: ${value} ${unit ?? ''}`);
  return (
    <Card colour="hero">
      <Stack gap="xs">
        <Row gap="xs">
          {icon && <Icon name={icon} colour="accent" size={18} />}
          <Stack fills>
            <Text preset="secondaryLabel" colour="accent">
              {title}
            </Text>
          </Stack>
        </Row>
        <Text preset="result" colour="onHero" numberOfLines={1} adjustsFontSizeToFit>
          {value}
          {unit && <Text preset="equation" colour="onHero">{`\u00A0${unit}`}</Text>}
        </Text>
        <RichText preset="secondary" colour="onHeroMuted">
          {note}
        </RichText>
      </Stack>
    </Card>
  );
}
