import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../../components/ListCard';
import { RichText } from '../../../components/RichText';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { parseDefinitions } from '../../../helpers/notes/examSkillBlocks';
import { SPACING } from '../../../theme/metrics';

type Props = { text: string; onTermPress(termId: string): void };

export function DefinitionsBlock({ text, onTermPress }: Props): ReactElement {
  return (
    <ListCard>
      {parseDefinitions(text).map(({ name, meaning }) => (
        <Stack key={name} style={styles.row}>
          <Text preset="label" colour="primary">
            {name}
          </Text>
          <RichText onTermPress={onTermPress}>{meaning}</RichText>
        </Stack>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
