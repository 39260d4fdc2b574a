import type { Services } from '../../src/types/services';
import { createFakeReminders, type FakeReminders } from './createFakeReminders';
import { FakeTimePicker } from './FakeTimePicker';

type FakeServices = Services & { reminders: FakeReminders };

function doNothing(): void {}

/** Completes the services that hold state with stand-ins for those that need a phone. */
export function createFakeServices(
  statefulServices: Pick<Services, 'storage' | 'clock' | 'idGenerator'>,
): FakeServices {
  return {
    ...statefulServices,
    haptics: { playFeedback: doNothing },
    reminders: createFakeReminders(),
    TimePicker: FakeTimePicker,
    openSystemSettings: doNothing,
    hideSplashScreen: doNothing,
  };
}
