import { useCallback, useState, type ReactElement } from 'react';
import { parseEquation } from '../../../helpers/chemistry/parseEquation';
import {
  createBalancingState,
  type BalancingState,
} from '../../../helpers/coaches/balancing/balancingState';
import type { CoachSetup } from '../../../types/coachSetup';
import { BalancingWorkspace } from './BalancingWorkspace';
import { EquationEntry } from './EquationEntry';

function readState(text: string): BalancingState | undefined {
  const equation = parseEquation(text);
  return equation.ok ? createBalancingState(equation.value) : undefined;
}

/** A saved working keeps its coefficients in `equationText`, so that is all `setup` needs. */
export function BalancingCoach({ setup }: { setup?: CoachSetup }): ReactElement {
  const [text, setText] = useState(setup?.equationText ?? '');
  const [initialState, setInitialState] = useState(() => readState(text));
  const editEquation = useCallback((nextText: string) => {
    setText(nextText);
    setInitialState(undefined);
  }, []);

  return initialState ? (
    <BalancingWorkspace initialState={initialState} onEdit={editEquation} />
  ) : (
    <EquationEntry
      text={text}
      onTextChange={setText}
      onSubmit={submittedText => setInitialState(readState(submittedText))}
    />
  );
}
