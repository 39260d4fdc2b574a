import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { OptionalIconTile } from '../../components/OptionalIconTile';
import { ResetProgressButton } from '../../components/ResetProgressButton';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TwoPanes } from '../../components/TwoPanes';
import { describeCourseLevel } from '../../helpers/course/describeCourseLevel';
import { useAppSelector } from '../../providers/StoreProvider';
import { useProgressReset } from '../../providers/useProgressReset';
import { selectCourseLevel } from '../../store/selectors';
import type { ScreenProps } from '../../types/routes';
import { DisplaySettings } from './DisplaySettings';
import { ReminderSettings } from './ReminderSettings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const courseLevel = useAppSelector(selectCourseLevel);
  const resetProgress = useProgressReset();
  return (
    <Screen hasTwoPanes header={<Header title="Settings" onBack={navigation.goBack} />}>
      <TwoPanes
        first={
          <>
            <Section isMinor title="Course">
              <ListCard>
                <ListRow
                  title="My course"
                  subtitle={describeCourseLevel(courseLevel)}
                  leading={<OptionalIconTile icon="school-outline" />}
                  onPress={() => navigation.navigate('MyCourse')}
                />
              </ListCard>
            </Section>
            <ReminderSettings />
          </>
        }
        second={
          <>
            <DisplaySettings />
            <Section isMinor title="This app">
              <ListCard>
                <ListRow
                  title="About Limewater"
                  subtitle="Content, privacy and licences"
                  leading={<OptionalIconTile icon="information-outline" colour="blue" />}
                  onPress={() => navigation.navigate('About')}
                />
              </ListCard>
              <ResetProgressButton onReset={resetProgress} />
            </Section>
          </>
        }
      />
    </Screen>
  );
}
