import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { parseFormula } from '../../../helpers/chemistry/parseFormula';
import { FormulaField } from '../FormulaField';
import { MassBreakdown } from './MassBreakdown';

const SHEET_CHROME_HEIGHT = 100;

/** A button and its sheet. The formula is kept while the sheet is closed. */
export function MassCalculator(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const { height } = useWindowDimensions();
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
          <Stack gap="lg" style={{ minHeight: height - SHEET_CHROME_HEIGHT }}>
            <FormulaField label="Formula" text={text} onTextChange={setText} />
            {formula.ok ? (
              <MassBreakdown formula={formula.value} />
            ) : (
              <Text colour="textMuted">
                Type a formula to see its Mᵣ, the sum behind it, and each element’s percentage by
                mass.
              </Text>
            )}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
