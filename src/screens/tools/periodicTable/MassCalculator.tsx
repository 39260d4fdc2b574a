import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { parseFormula } from '../../../helpers/chemistry/parseFormula';
import { FormulaField } from '../FormulaField';
import { MassBreakdown } from './MassBreakdown';

/** The height of a `Sheet`'s margin, title and padding, without the safe-area insets. */
const SHEET_CHROME_HEIGHT = 104;
const EXAMPLE_FORMULAE = ['H₂O', 'CO₂', 'CaCO₃', 'H₂SO₄', 'Mg(OH)₂', 'NH₄NO₃', 'CuSO₄·5H₂O'];

/** A button and its sheet. The formula is kept while the sheet is closed. */
export function MassCalculator(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const minHeight = height - insets.top - insets.bottom - SHEET_CHROME_HEIGHT;
  const formula = parseFormula(text);
  return (
    <>
      <Button
        label="Mᵣ calculator"
        icon="calculator-variant-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Formula mass" onClose={() => setIsOpen(false)}>
          {/* Fills the sheet, so that the field stays still as the result comes and goes. */}
          <Stack gap="lg" style={{ minHeight }}>
            <FormulaField label="Formula" text={text} onTextChange={setText} />
            {formula.ok ? (
              <MassBreakdown formula={formula.value} />
            ) : (
              <Text colour="textMuted">
                Type a formula to see its Mᵣ, the sum behind it, and each element’s percentage by
                mass.
              </Text>
            )}
            {text === '' && (
              <Section title="Or try one" isMinor>
                <ChipRow>
                  {EXAMPLE_FORMULAE.map(example => (
                    <Chip key={example} label={example} onPress={() => setText(example)} />
                  ))}
                </ChipRow>
              </Section>
            )}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
