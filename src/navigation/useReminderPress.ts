import { useEffect } from 'react';
import { useServices } from '../providers/ServicesProvider';
import { useAppNavigation } from '../providers/useAppNavigation';
import type { StackRoutes } from '../types/routes';

/**
 * Opens the Challenge tab when a reminder is pressed. The player lets a navigation reset close it
 * without ending the quiz, which the tabs then offer to resume.
 */
export function useReminderPress(): void {
  const navigation = useAppNavigation();
  const { reminders } = useServices();

  useEffect(
    () =>
      reminders.addPressListener(() => {
        // Closing the player of an earlier date's challenge would abandon that challenge.
        const isPlayingChallenge = navigation
          .getState()
          .routes.some(
            ({ name, params }) =>
              name === 'Player' && (params as StackRoutes['Player']).slot === 'challenge',
          );
        if (!isPlayingChallenge) {
          navigation.reset({ routes: [{ name: 'Tabs', params: { screen: 'Challenge' } }] });
        }
      }),
    [navigation, reminders],
  );
}
