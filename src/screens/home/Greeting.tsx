import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getGreeting } from '../../helpers/dates/getGreeting';
import { useCurrentDate } from '../../providers/CurrentDateProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useAppNavigation } from '../../providers/useAppNavigation';
import { useForegroundEffect } from '../../providers/useForegroundEffect';
import { SPACING } from '../../theme/metrics';

export function Greeting(): ReactElement {
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const today = useCurrentDate();
  const [greeting, setGreeting] = useState(() => getGreeting(clock.getCurrentTime()));
  useForegroundEffect(() => setGreeting(getGreeting(clock.getCurrentTime())));
  return (
    <Row style={styles.row}>
      <Stack fills>
        <Text preset="secondary" colour="textMuted">
          {format(parseISO(today), 'EEEE d MMMM')}
        </Text>
        <Text role="heading" preset="title">
          {greeting}
        </Text>
      </Stack>
      <IconButton
        icon="cog-outline"
        label="Settings"
        colour="textMuted"
        size={26}
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginRight: -SPACING.md } });
