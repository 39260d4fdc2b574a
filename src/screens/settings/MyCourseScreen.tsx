import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { CourseLevelPicker } from '../../components/CourseLevelPicker';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { TwoPanes } from '../../components/TwoPanes';
import { useAppDispatch, useAppSelector } from '../../providers/StoreProvider';
import { changeCourseLevel } from '../../store/courseThunks';
import { selectCourseLevel } from '../../store/selectors';
import { changeSettings } from '../../store/settingsSlice';
import type { ScreenProps } from '../../types/routes';
import { MyCourseSummary } from './MyCourseSummary';
import { MyCourseTopics } from './MyCourseTopics';

/** Each choice is saved as it is made. */
export function MyCourseScreen({ navigation }: ScreenProps<'MyCourse'>): ReactElement {
  const dispatch = useAppDispatch();
  const level = useAppSelector(selectCourseLevel);
  const taughtTopicIds = useAppSelector(state => state.settings.taughtTopicIds);

  function confirmCourse(): void {
    dispatch(changeSettings({ isCoursePromptDismissed: true }));
    navigation.goBack();
  }

  return (
    <Screen
      hasTwoPanes
      header={<Header title="My course" onBack={navigation.goBack} />}
      footer={<Button label="Done" onPress={confirmCourse} />}
    >
      <TwoPanes
        first={
          <>
            <MyCourseSummary level={level} />
            <CourseLevelPicker
              level={level}
              onChange={newLevel => dispatch(changeCourseLevel(newLevel))}
            />
          </>
        }
        second={
          <MyCourseTopics
            level={level}
            taughtTopicIds={taughtTopicIds}
            onChange={topicIds =>
              dispatch(changeSettings({ taughtTopicIds: topicIds, isCoursePromptDismissed: true }))
            }
          />
        }
      />
    </Screen>
  );
}
