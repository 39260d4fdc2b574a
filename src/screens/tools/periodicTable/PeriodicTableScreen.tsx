import { useState, type ReactElement } from 'react';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import type { ChemicalElement } from '../../../types/elements';
import type { ScreenProps } from '../../../types/routes';
import { ElementSheet } from './ElementSheet';
import { MassCalculator } from './MassCalculator';
import { TableViewport } from './TableViewport';

export function PeriodicTableScreen({
  navigation,
  route,
}: ScreenProps<'PeriodicTable'>): ReactElement {
  const { isExamMode } = route.params;
  const [selectedElement, setSelectedElement] = useState<ChemicalElement>();
  return (
    <Screen
      hasList
      hasTwoPanes
      header={<Header title="Periodic table" onBack={navigation.goBack} />}
      footer={!isExamMode && <MassCalculator />}
    >
      <TableViewport onElementPress={isExamMode ? undefined : setSelectedElement} />
      {selectedElement && (
        <ElementSheet element={selectedElement} onClose={() => setSelectedElement(undefined)} />
      )}
    </Screen>
  );
}
