import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../components/Chip';
import { Icon } from '../components/Icon';
import { Row } from '../components/Row';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { useAnnouncement } from '../components/useAnnouncement';
import { useLayout } from '../components/useLayout';
import { useAppDispatch, useAppSelector } from '../providers/StoreProvider';
import { dismissCorruptionNotice, type StorageStatus } from '../store/storageStatusSlice';
import { retryFailedStorage } from '../store/storageThunks';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { SliceName } from '../types/learnerData';

const SLICE_DESCRIPTIONS: Record<SliceName, string> = {
  progress: 'XP and streak',
  mastery: 'topic mastery',
  activeAttempts: 'unfinished quiz',
  history: 'quiz history',
  challenges: 'challenge answers',
  review: 'review schedule',
  bookmarks: 'bookmarks',
  coachSessions: 'saved workings',
  writtenAnswers: 'written answers',
  settings: 'settings',
};

function describeSlices(names: SliceName[]): string {
  return names.length > 2 ? 'saved data' : names.map(name => SLICE_DESCRIPTIONS[name]).join(' or ');
}

function describeStatus({
  corruptSlices,
  unreadableSlices,
  hasFailedWrite,
}: StorageStatus): string | undefined {
  if (unreadableSlices.length > 0) {
    return `We couldn’t open your ${describeSlices(unreadableSlices)}, so new progress isn’t being saved.`;
  }
  if (hasFailedWrite) {
    return 'Your latest progress isn’t saved yet. Check that this device has free space.';
  }
  return corruptSlices.length > 0
    ? `We couldn’t read your ${describeSlices(corruptSlices)}, so that part has started afresh.`
    : undefined;
}

export function StorageNotice(): ReactElement | null {
  const { colours } = useTheme();
  const { isNarrow } = useLayout();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.storageStatus);
  const message = describeStatus(status);
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: colours.warningSurface }]}>
      {!isNarrow && <Icon name="alert-circle-outline" colour="warning" />}
      <Stack fills>
        <Text preset="secondary" maxFontSizeMultiplier={1.4}>
          {message}
        </Text>
      </Stack>
      {status.unreadableSlices.length > 0 || status.hasFailedWrite ? (
        <Chip label="Try again" onPress={() => void dispatch(retryFailedStorage())} />
      ) : (
        <Chip label="OK" onPress={() => dispatch(dismissCorruptionNotice())} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
