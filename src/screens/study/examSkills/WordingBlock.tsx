import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Marker } from '../../../components/Marker';
import { RichText } from '../../../components/RichText';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { parseWordingPair } from '../../../helpers/notes/examSkillBlocks';
import { SPACING } from '../../../theme/metrics';

type Props = { text: string; onTermPress(termId: string): void };

export function WordingBlock({ text, onTermPress }: Props): ReactElement {
  const { weakAnswer, strongAnswer, reason } = parseWordingPair(text);
  return (
    <Card style={styles.card}>
      <Row gap="md" align="flex-start">
        <Marker icon="close-thick" colour="error" surface="errorSurface" />
        <Stack fills>
          <Text preset="captionLabel" colour="error">
            Loses marks
          </Text>
          <RichText>{weakAnswer}</RichText>
        </Stack>
      </Row>
      <Row gap="md" align="flex-start">
        <Marker icon="check-bold" colour="success" surface="successSurface" />
        <Stack fills>
          <Text preset="captionLabel" colour="success">
            Gains marks
          </Text>
          <RichText onTermPress={onTermPress}>{strongAnswer}</RichText>
        </Stack>
      </Row>
      <RichText preset="secondary" colour="textMuted">
        {reason}
      </RichText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
