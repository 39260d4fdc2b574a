import { useMemo } from 'react';
import { readClassCode } from '../../helpers/classCode/classCodes';
import { useContent } from '../../providers/ContentProvider';
import { useAppSelector } from '../../providers/StoreProvider';
import type { ClassQuiz } from '../../types/classCode';

/** The quiz of the last code created on this device, unless a content update has invalidated it. */
export function useLastClassQuiz(): ClassQuiz | undefined {
  const content = useContent();
  const code = useAppSelector(state => state.settings.lastClassCode);
  return useMemo(() => {
    const result = readClassCode(code ?? '', content);
    return result.ok ? result.value : undefined;
  }, [code, content]);
}
