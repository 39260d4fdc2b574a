import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { PagerFooter } from '../../../components/PagerFooter';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { filterBodyForCourse } from '../../../helpers/notes/readableNotes';
import { useContent } from '../../../providers/ContentProvider';
import { useAppSelector } from '../../../providers/StoreProvider';
import { selectCourseLevel } from '../../../store/selectors';
import type { ExamSkill } from '../../../types/notes';
import type { ScreenProps } from '../../../types/routes';
import { NoteBody } from '../NoteBody';
import { EXAM_SKILL_SECTIONS } from './examSkillSections';

export function ExamSkillScreen({ navigation, route }: ScreenProps<'ExamSkill'>): ReactElement {
  const skills = useContent().listExamSkills();
  const level = useAppSelector(selectCourseLevel);
  const index = skills.findIndex(({ id }) => id === route.params.skillId);
  const skill = skills[index];
  if (!skill) {
    throw new Error(`No exam skill has skillId ${route.params.skillId}`);
  }
  const section = EXAM_SKILL_SECTIONS[skill.section];
  const createOpener = (target: ExamSkill | undefined): (() => void) | undefined =>
    target && (() => navigation.setParams({ skillId: target.id }));

  return (
    <Screen
      hasTwoPanes={skill.body.includes('```figure')}
      scrollKey={skill.id}
      header={<Header title={`${index + 1} of ${skills.length}`} onBack={navigation.goBack} />}
      footer={
        <PagerFooter
          itemName="guide"
          onPrevious={createOpener(skills[index - 1])}
          onNext={createOpener(skills[index + 1])}
        >
          {skill.section === 'sixMark' ? (
            <Button
              fills
              label="Try a question"
              onPress={() => navigation.navigate('WrittenQuestions')}
            />
          ) : (
            <Button fills label="Done" onPress={navigation.goBack} />
          )}
        </PagerFooter>
      }
    >
      <Stack gap="xs">
        <Text preset="secondaryLabel" colour={section.colour}>
          {section.title}
        </Text>
        <Text role="heading" preset="title">
          {skill.title}
        </Text>
      </Stack>
      <NoteBody key={skill.id} body={filterBodyForCourse(skill.body, level)} />
    </Screen>
  );
}
