import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { ChoiceChips, type Choice } from '../../../components/ChoiceChips';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { parseEquation } from '../../../helpers/chemistry/parseEquation';
import { readPickedTerms, toggleFormula } from '../../../helpers/coaches/balancing/pickedTerms';
import {
  listPickerFormulae,
  type FormulaCategory,
} from '../../../helpers/coaches/balancing/pickerFormulae';
import type { EquationSide } from '../../../types/chemistry';

const SIDE_CHOICES: Choice<EquationSide>[] = [
  { value: 'reactants', label: 'Reactants' },
  { value: 'products', label: 'Products' },
];
const CATEGORY_CHOICES: Choice<FormulaCategory>[] = [
  { value: 'elements', label: 'Elements' },
  { value: 'molecules', label: 'Molecules' },
  { value: 'acidsAndBases', label: 'Acids and bases' },
  { value: 'salts', label: 'Salts' },
  { value: 'ions', label: 'Ions' },
];

type Props = { text: string; onTextChange(text: string): void; onSubmit(): void; onClose(): void };

export function FormulaPickerSheet({ text, onTextChange, onSubmit, onClose }: Props): ReactElement {
  const [side, setSide] = useState<EquationSide>('reactants');
  const [category, setCategory] = useState<FormulaCategory>('elements');
  const terms = readPickedTerms(text);
  const isEmpty = text.trim() === '';
  return (
    <Sheet title="Formula picker" onClose={onClose}>
      <Card colour="hero">
        <Text preset="equation" colour={isEmpty ? 'onHeroMuted' : 'onHero'} align="center">
          {isEmpty ? 'reactants → products' : text}
        </Text>
      </Card>
      <ChoiceChips
        label="Side"
        layout="fill"
        choices={SIDE_CHOICES}
        value={side}
        onChange={setSide}
      />
      <ChoiceChips
        label="Kind of substance"
        layout="scroll"
        choices={CATEGORY_CHOICES}
        value={category}
        onChange={setCategory}
      />
      <Card colour="surfaceMuted">
        <ChipRow>
          {listPickerFormulae(category).map(formula => (
            <Chip
              key={formula}
              role="checkbox"
              label={formula}
              isSelected={terms[side].some(term => term.formula === formula)}
              onPress={() => onTextChange(toggleFormula(text, side, formula))}
            />
          ))}
        </ChipRow>
      </Card>
      {side === 'reactants' && terms.products.length === 0 ? (
        <Button
          label="Now the products"
          isDisabled={terms.reactants.length === 0}
          onPress={() => setSide('products')}
        />
      ) : (
        // Closing returns to the field, which explains why the text cannot be read.
        <Button label="Use this equation" onPress={parseEquation(text).ok ? onSubmit : onClose} />
      )}
    </Sheet>
  );
}
