import { useState, type ReactElement } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { formatForSpeech } from '../helpers/text/getSpokenText';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { Unit } from '../types/units';
import { ChoiceRow } from './ChoiceRow';
import { Icon } from './Icon';
import { ListCard } from './ListCard';
import { Sheet } from './Sheet';
import { Text } from './Text';

type Props = {
  /** Names the control for screen readers, such as "Mass unit". */
  label: string;
  units: readonly Unit[];
  unit: Unit | undefined;
  isDisabled?: boolean;
  onUnitChange(unit: Unit): void;
};

export function UnitPicker({ label, units, unit, isDisabled, onUnitChange }: Props): ReactElement {
  const { colours } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function chooseUnit(chosenUnit: Unit): void {
    setIsOpen(false);
    onUnitChange(chosenUnit);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${unit ? formatForSpeech(unit) : 'not chosen'}`}
        disabled={isDisabled}
        onPress={openSheet}
        style={styles.target}
      >
        {({ pressed }) => (
          <View
            style={[
              styles.pill,
              { backgroundColor: pressed ? colours.border : colours.surfaceMuted },
            ]}
          >
            <Text preset="secondaryLabel" colour={unit ? 'text' : 'textMuted'}>
              {unit ?? 'Unit'}
            </Text>
            {!isDisabled && <Icon name="chevron-down" size={18} />}
          </View>
        )}
      </Pressable>
      {isOpen && (
        <Sheet title="Choose a unit" onClose={() => setIsOpen(false)}>
          <ListCard>
            {units.map(choice => (
              <ChoiceRow
                key={choice}
                role="radio"
                title={choice}
                isChecked={choice === unit}
                onPress={() => chooseUnit(choice)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingRight: 2 },
  pill: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.sm + 2,
    borderRadius: RADII.small,
  },
});
