import type { ReactElement } from 'react';
import { FieldMessage } from '../../../components/FieldMessage';
import { acceptFieldText } from '../../../helpers/coaches/energy/energyForm';
import { UnlikelyValueNotice } from '../UnlikelyValueNotice';
import type { EnergyEditor } from './useEnergyEditor';

type Props = { editor: EnergyEditor; name: string };

export function EnergyIssueMessage({ editor, name }: Props): ReactElement | null {
  const issue = editor.getFieldIssue(name);
  if (!issue) {
    return null;
  }
  return issue.kind === 'unlikely' ? (
    <UnlikelyValueNotice onAccept={() => editor.setForm(acceptFieldText(editor.form, name))} />
  ) : (
    <FieldMessage message={issue.message} />
  );
}
