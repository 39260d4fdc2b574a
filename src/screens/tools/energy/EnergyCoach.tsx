import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { createEnergySetup } from '../../../helpers/coaches/energy/energySetup';
import { hasCustomBonds } from '../../../helpers/coaches/energy/hasCustomBonds';
import type { CoachSetup } from '../../../types/coachSetup';
import { UnsavedSetupGuard } from '../UnsavedSetupGuard';
import { EnergyFormPage } from './EnergyFormPage';
import { EnergyResultPage } from './EnergyResultPage';
import { useEnergyEditor } from './useEnergyEditor';

export function EnergyCoach({ setup }: { setup?: CoachSetup }): ReactElement {
  const editor = useEnergyEditor(setup);
  const [isCalculated, setIsCalculated] = useState(editor.solution !== undefined);
  const currentSetup = createEnergySetup(editor.form);

  function showResult(): void {
    Keyboard.dismiss();
    editor.setActiveName(undefined);
    setIsCalculated(true);
  }

  return (
    <>
      {isCalculated && editor.solution ? (
        <EnergyResultPage
          solution={editor.solution}
          setup={currentSetup}
          onEdit={() => setIsCalculated(false)}
        />
      ) : (
        <EnergyFormPage editor={editor} onCalculate={showResult} />
      )}
      <UnsavedSetupGuard setup={currentSetup} isEnabled={hasCustomBonds(editor.form)} />
    </>
  );
}
