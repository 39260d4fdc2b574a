import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { parseFormula } from '../../../helpers/chemistry/parseFormula';
import { FormulaField } from '../FormulaField';
import { MassBreakdown } from './MassBreakdown';

/** A button and its sheet. The formula is kept while the sheet is closed. */
export function MassCalculator(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const formula = parseFormula(text);
  return (
    <>
      <Button
        label="Mᵣ calculator"
        icon="calculator-variant-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Relative formula mass" onClose={() => setIsOpen(false)}>
          <FormulaField label="Formula" text={text} onTextChange={setText} />
          {formula.ok ? (
            <MassBreakdown formula={formula.value} />
          ) : (
            <Text colour="textMuted">
              Type a formula to see its Mᵣ, the sum behind it, and each element’s percentage by
              mass.
            </Text>
          )}
        </Sheet>
      )}
    </>
  );
}
