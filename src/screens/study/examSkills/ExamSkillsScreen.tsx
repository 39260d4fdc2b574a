import type { ReactElement } from 'react';
import { BelowFold } from '../../../components/BelowFold';
import { Header } from '../../../components/Header';
import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { TileHeading } from '../../../components/TileHeading';
import { TwoPanes } from '../../../components/TwoPanes';
import { useContent } from '../../../providers/ContentProvider';
import type { ExamSkill } from '../../../types/notes';
import type { ScreenProps } from '../../../types/routes';
import { EXAM_SKILL_SECTIONS } from './examSkillSections';
import { WrittenQuestionsCard } from './WrittenQuestionsCard';

export function ExamSkillsScreen({ navigation }: ScreenProps<'ExamSkills'>): ReactElement {
  const { listExamSkills } = useContent();

  function renderSection(section: ExamSkill['section']): ReactElement {
    const { title, icon, colour } = EXAM_SKILL_SECTIONS[section];
    return (
      <Stack gap="md">
        <TileHeading title={title} tile={<IconTile icon={icon} colour={colour} size={36} />} />
        <ListCard>
          {listExamSkills()
            .filter(skill => skill.section === section)
            .map(skill => (
              <ListRow
                key={skill.id}
                title={skill.title}
                subtitle={skill.summary}
                onPress={() => navigation.navigate('ExamSkill', { skillId: skill.id })}
              />
            ))}
        </ListCard>
      </Stack>
    );
  }

  return (
    <Screen hasTwoPanes header={<Header title="Exam Skills" onBack={navigation.goBack} />}>
      <TwoPanes
        first={
          <>
            <WrittenQuestionsCard />
            {renderSection('examiners')}
          </>
        }
        second={
          <BelowFold>
            {renderSection('sixMark')}
            {renderSection('tips')}
          </BelowFold>
        }
      />
    </Screen>
  );
}
