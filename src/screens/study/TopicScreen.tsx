import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TopicHeading } from '../../components/TopicHeading';
import { useLayout } from '../../components/useLayout';
import { useContent } from '../../providers/ContentProvider';
import { useAppSelector } from '../../providers/StoreProvider';
import type { ScreenProps } from '../../types/routes';
import { ChecklistLink } from './ChecklistLink';
import { DefinitionsSection } from './topic/DefinitionsSection';
import { EquationsSection } from './topic/EquationsSection';
import { NotesSection } from './topic/NotesSection';
import { PracticalsSection } from './topic/PracticalsSection';
import { SymbolsSection } from './topic/SymbolsSection';

const SECTIONS = {
  Notes: NotesSection,
  'Key equations': EquationsSection,
  Definitions: DefinitionsSection,
  'Symbols and units': SymbolsSection,
  'Required practicals': PracticalsSection,
};

type SectionName = keyof typeof SECTIONS;

const SECTION_CHOICES = (Object.keys(SECTIONS) as SectionName[]).map(name => ({
  value: name,
  label: name,
}));

export function TopicScreen({ navigation, route }: ScreenProps<'Topic'>): ReactElement {
  const { topicId } = route.params;
  const topic = useContent().getTopic(topicId);
  const mastery = useAppSelector(state => state.mastery.topics[topicId]);
  const { isNarrow } = useLayout();
  const [sectionName, setSectionName] = useState<SectionName>('Notes');
  const SectionContent = SECTIONS[sectionName];
  return (
    <Screen
      header={<Header onBack={navigation.goBack} />}
      footer={
        <Button
          label="Quiz this topic"
          onPress={() => navigation.navigate('QuizSetup', { topicId })}
        />
      }
    >
      <TopicHeading topic={topic} mastery={mastery} />
      {!isNarrow && <Text colour="textMuted">{topic.summary}</Text>}
      <ChecklistLink topic={topic} />
      <ChoiceChips
        label="Section"
        layout="scroll"
        choices={SECTION_CHOICES}
        value={sectionName}
        onChange={setSectionName}
      />
      <SectionContent topic={topic} />
    </Screen>
  );
}
