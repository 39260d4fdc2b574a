import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/metrics';
import { EnergyInput } from './EnergyInput';
import { EnergyIssueMessage } from './EnergyIssueMessage';
import type { EnergyEditor } from './useEnergyEditor';

type Props = { editor: EnergyEditor; name: string; label: string; hint?: string };

/** A full-width field for an energy in kJ/mol. */
export function EnergyValueField({ editor, name, label, hint }: Props): ReactElement {
  return (
    <Stack gap="xs">
      <EnergyInput
        editor={editor}
        name={name}
        label={label}
        trailing={
          <Text preset="secondaryLabel" colour="textMuted" style={styles.unit}>
            kJ/mol
          </Text>
        }
      />
      <EnergyIssueMessage editor={editor} name={name} />
      {hint && (
        <Text preset="secondary" colour="textMuted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ unit: { paddingRight: SPACING.md } });
