import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppDispatch } from '../../providers/StoreProvider';
import { saveCoachSession } from '../../store/savedItemThunks';
import type { CoachSession } from '../../types/learnerData';

const MAX_LABEL_LENGTH = 80;

type Props = {
  working: Omit<CoachSession, 'id' | 'savedAt' | 'label'>;
  defaultLabel: string;
  variant?: 'primary' | 'secondary';
};

/** Asks for a label and saves the working. It reads "Saved" until `working` changes. */
export function SaveWorkingButton({ working, defaultLabel, variant }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const [label, setLabel] = useState('');
  const [savedJson, setSavedJson] = useState<string>();
  const isSaved = savedJson === JSON.stringify(working);
  const isTooLong = label.trim().length > MAX_LABEL_LENGTH;
  useAnnouncement(isSaved ? 'Working saved' : undefined);

  function saveWorking(): void {
    dispatch(saveCoachSession({ ...working, label: label.trim() || defaultLabel }));
    setSavedJson(JSON.stringify(working));
    setIsOpen(false);
    setLabel('');
  }

  return (
    <>
      <Button
        fills
        label={isSaved ? 'Saved' : 'Save working'}
        icon={isSaved ? 'check' : undefined}
        variant={variant}
        isDisabled={isSaved}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Save working" onClose={() => setIsOpen(false)}>
          <TextField
            label="Label"
            placeholder={defaultLabel}
            value={label}
            message={isTooLong ? `Keep the label to ${MAX_LABEL_LENGTH} characters.` : undefined}
            onChangeText={setLabel}
          />
          <Text preset="secondary" colour="textMuted">
            You’ll find it in Progress, under Saved workings.
          </Text>
          <Button label="Save" isDisabled={isTooLong} onPress={saveWorking} />
        </Sheet>
      )}
    </>
  );
}
