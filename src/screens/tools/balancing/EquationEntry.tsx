import { useState, type ReactElement } from 'react';
import { BelowFold } from '../../../components/BelowFold';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { parseEquation } from '../../../helpers/chemistry/parseEquation';
import { CoachHeader } from '../CoachHeader';
import { CourseEquationSheet } from '../CourseEquationSheet';
import { EquationField } from '../EquationField';
import { FormulaPickerSheet } from './FormulaPickerSheet';

type Props = { text: string; onTextChange(text: string): void; onSubmit(text: string): void };

export function EquationEntry({ text, onTextChange, onSubmit }: Props): ReactElement {
  const [openSheet, setOpenSheet] = useState<'course' | 'picker'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <Screen
      header={<CoachHeader coach="balancing" />}
      footer={
        <Button
          label="Start balancing"
          isDisabled={!parseEquation(text).ok}
          onPress={() => onSubmit(text)}
        />
      }
    >
      <EquationField label="Type an equation" text={text} onTextChange={onTextChange} />
      <Section title="Or start from" isMinor>
        <ListCard>
          <ListRow
            title="Course equations"
            subtitle="From first steps to half equations"
            leading={<IconTile icon="format-list-numbered" colour="violet" size={44} />}
            onPress={() => setOpenSheet('course')}
          />
          <ListRow
            title="Formula picker"
            subtitle="Tap your reactants and products"
            leading={<IconTile icon="molecule" colour="blue" size={44} />}
            onPress={() => setOpenSheet('picker')}
          />
        </ListCard>
      </Section>
      <BelowFold>
        <Callout
          tone="tip"
          title="The one rule"
          message="Change only the big numbers in front. Changing a small number makes a different substance: 2H₂O is water, but H₂O₂ is not."
        />
      </BelowFold>
      {openSheet === 'course' && <CourseEquationSheet onPick={onSubmit} onClose={closeSheet} />}
      {openSheet === 'picker' && (
        <FormulaPickerSheet
          text={text}
          onTextChange={onTextChange}
          onSubmit={() => onSubmit(text)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
