import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Content } from '../../src/types/content';
import type { Services } from '../../src/types/services';
import { addStorageFaults, type StorageFaults } from '../fakes/addStorageFaults';
import { createFakeClock } from '../fakes/createFakeClock';
import { createFakeIdGenerator } from '../fakes/createFakeIdGenerator';
import { createFakeServices } from '../fakes/createFakeServices';
import { createSampleRows } from '../samples/createSampleRows';

const STORAGE_FAULTS: Record<string, StorageFaults> = {
  read: { shouldFailRead: key => key.startsWith('progress') },
  write: { shouldFailWrite: () => true },
  slow: { readDelayMs: 6000 },
};

/** Builds the stand-ins that the URL's parameters ask for. docs/development.md lists them. */
export async function createPreviewServices(content: Content): Promise<Services> {
  const url = new URL(window.location.href);
  const { learner, date, fault = '', seed, reminders } = Object.fromEntries(url.searchParams);
  const clock = createFakeClock(date ?? new Date());
  const storage = createAsyncStorage('limewater-preview');

  if (learner) {
    await storage.clear();
    await storage.setMany(await createSampleRows(learner, content, clock.getCurrentTime()));
    // Without the parameter, a reload keeps what the learner has done since.
    url.searchParams.delete('learner');
    window.history.replaceState(null, '', url);
  }
  if (fault === 'corrupt') {
    await storage.setItem('bookmarks', '{');
  }

  const services = createFakeServices({
    storage: addStorageFaults(storage, STORAGE_FAULTS[fault] ?? {}),
    clock,
    idGenerator: createFakeIdGenerator(seed ?? String(Date.now())),
  });
  services.reminders.permissionStatus = reminders === 'denied' ? 'denied' : 'granted';
  if (reminders === 'pressed') {
    services.reminders.pressReminder();
  }
  return services;
}
