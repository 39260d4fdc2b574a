import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getGreeting } from '../../helpers/dates/getGreeting';
import { useCurrentDate } from '../../providers/CurrentDateProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useForegroundEffect } from '../../providers/useForegroundEffect';
import { SettingsLink } from './SettingsLink';

export function Greeting(): ReactElement {
  const { clock } = useServices();
  const today = useCurrentDate();
  const [greeting, setGreeting] = useState(() => getGreeting(clock.getCurrentTime()));
  useForegroundEffect(() => setGreeting(getGreeting(clock.getCurrentTime())));
  return (
    <Row>
      <Stack fills>
        <Text preset="secondary" colour="textMuted">
          {format(parseISO(today), 'EEEE d MMMM')}
        </Text>
        <Text role="heading" preset="title">
          {greeting}
        </Text>
      </Stack>
      <SettingsLink />
    </Row>
  );
}
