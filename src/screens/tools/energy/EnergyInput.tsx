import type { ReactElement } from 'react';
import { NumberField } from '../../../components/NumberField';
import type { TextFieldProps } from '../../../components/TextField';
import type { EnergyEditor } from './useEnergyEditor';

type Props = TextFieldProps & { editor: EnergyEditor; name: string };

/** The input alone. `EnergyIssueMessage` shows its issue, wherever there is room for the text. */
export function EnergyInput({ editor, name, ...fieldProps }: Props): ReactElement {
  const issue = editor.getFieldIssue(name);
  return (
    <NumberField
      {...fieldProps}
      value={editor.form.texts[name] ?? ''}
      tone={issue && (issue.kind === 'unlikely' ? 'warning' : 'error')}
      onChangeText={text => editor.setText(name, text)}
      onFocus={() => editor.setActiveName(name)}
      onSubmitEditing={() => editor.setActiveName(undefined)}
    />
  );
}
