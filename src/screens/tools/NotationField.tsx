import { useState, type ReactElement } from 'react';
import { FieldMessage } from '../../components/FieldMessage';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import type { Correction } from '../../types/chemistry';
import type { Result } from '../../types/result';
import { CorrectionChips } from './CorrectionChips';
import { FormulaKeys } from './FormulaKeys';
import { useIsTextIdle } from './useIsTextIdle';
import { useKeyboardHideEffect } from './useKeyboardHideEffect';

export type NotationFieldProps = { label: string; text: string; onTextChange(text: string): void };

/** `isIncomplete` marks text that more typing at its end could make valid. */
type NotationError = { message: string; corrections?: Correction[]; isIncomplete: boolean };

type Props = NotationFieldProps & {
  placeholder: string;
  isSingleFormula?: boolean;
  /** The parsed form of `text`, in Unicode. */
  reading: Result<string, NotationError>;
};

/** A field for chemical notation. It shows `FormulaKeys` from focus until the keyboard closes. */
export function NotationField({
  label,
  text,
  placeholder,
  isSingleFormula,
  reading,
  onTextChange,
}: Props): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const [cursorIndex, setCursorIndex] = useState<number>();
  const isTextIdle = useIsTextIdle(text);
  useKeyboardHideEffect(() => setIsEditing(false));

  const error = !reading.ok && text.trim() !== '' && (isTextIdle || !isEditing) && reading.error;
  const isInvalid = error && !(error.isIncomplete && isEditing);

  function applyKey(nextText: string): void {
    setCursorIndex(index => (index === undefined ? index : index + nextText.length - text.length));
    onTextChange(nextText);
  }

  return (
    <Stack gap="sm">
      <TextField
        label={label}
        preset="equation"
        placeholder={placeholder}
        value={text}
        tone={isInvalid ? 'error' : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        spellCheck={false}
        smartInsertDelete={false}
        onChangeText={onTextChange}
        onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
        onFocus={() => setIsEditing(true)}
        onBlur={() => setCursorIndex(undefined)}
        onSubmitEditing={() => setIsEditing(false)}
      />
      {/* The keys come before the messages, so that they never move under a finger. */}
      {isEditing && (
        <FormulaKeys
          text={text}
          isSingleFormula={isSingleFormula}
          cursorIndex={cursorIndex}
          onTextChange={applyKey}
        />
      )}
      {reading.ok && <Text preset="label" colour="primary">{`Reads as ${reading.value}`}</Text>}
      {isInvalid && <FieldMessage message={error.message} />}
      {error && !isInvalid && (
        <Text preset="secondary" colour="textMuted">
          {error.message}
        </Text>
      )}
      {error && <CorrectionChips corrections={error.corrections} onTextChange={onTextChange} />}
    </Stack>
  );
}
