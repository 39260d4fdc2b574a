import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAppSelector } from '../../providers/StoreProvider';
import { useAppNavigation } from '../../providers/useAppNavigation';
import type { CoachSetup } from '../../types/coachSetup';

function serialiseSetup({ coach, unknown, route, inputs, equationText }: CoachSetup): string {
  return JSON.stringify([coach, unknown, route, inputs, equationText]);
}

/** `isEnabled` is false for a setup that is quicker to retype than to confirm. */
type Props = { setup: CoachSetup; isEnabled: boolean };

/** Asks before leaving a coach whose `setup` is neither saved nor the one that it opened with. */
export function UnsavedSetupGuard({ setup, isEnabled }: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const sessions = useAppSelector(state => state.coachSessions.items);
  const setupJson = serialiseSetup(setup);
  const [initialJson] = useState(setupJson);
  const [pendingExit, setPendingExit] = useState<NavigationAction>();

  // Covers the header's button, Android's back button and the iOS back swipe.
  usePreventRemove(isEnabled && setupJson !== initialJson, ({ data: { action } }) => {
    if (sessions.some(session => serialiseSetup(session) === setupJson)) {
      navigation.dispatch(action);
    } else {
      Keyboard.dismiss();
      setPendingExit(action);
    }
  });

  return pendingExit ? (
    <ConfirmSheet
      title="Leave this working?"
      message="It isn’t saved, so your values will be cleared."
      confirmLabel="Leave"
      cancelLabel="Keep working"
      onConfirm={() => {
        setPendingExit(undefined);
        navigation.dispatch(pendingExit);
      }}
      onCancel={() => setPendingExit(undefined)}
    />
  ) : null;
}
