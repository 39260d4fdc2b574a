import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { OptionalIconTile } from '../../components/OptionalIconTile';
import { useAppDispatch, useAppSelector } from '../../providers/StoreProvider';
import { useAppNavigation } from '../../providers/useAppNavigation';
import { changeSettings } from '../../store/settingsSlice';

export function CoursePrompt(): ReactElement | null {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isDismissed = useAppSelector(state => state.settings.isCoursePromptDismissed);
  if (isDismissed) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        title="Choose your course"
        subtitle="See only what’s in your exams"
        leading={<OptionalIconTile icon="school-outline" />}
        trailing={
          <IconButton
            icon="close"
            label="Dismiss course reminder"
            colour="textMuted"
            size={20}
            onPress={() => dispatch(changeSettings({ isCoursePromptDismissed: true }))}
          />
        }
        onPress={() => navigation.navigate('MyCourse')}
      />
    </ListCard>
  );
}
