import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TopicHeading } from '../../components/TopicHeading';
import { listCourseSubtopics } from '../../helpers/course/courseSections';
import { useContent } from '../../providers/ContentProvider';
import { useAppSelector } from '../../providers/StoreProvider';
import { useChecklist } from '../../providers/useChecklist';
import { selectCourseLevel } from '../../store/selectors';
import type { ScreenProps } from '../../types/routes';
import { ChecklistRow } from './ChecklistRow';
import { ChecklistSummary } from './ChecklistSummary';

export function ChecklistScreen({ navigation, route }: ScreenProps<'Checklist'>): ReactElement {
  const topic = useContent().getTopic(route.params.topicId);
  const level = useAppSelector(selectCourseLevel);
  const mastery = useAppSelector(state => state.mastery.topics[topic.id]);
  const items = useChecklist(topic);
  return (
    <Screen header={<Header title="Checklist" onBack={navigation.goBack} />}>
      <TopicHeading topic={topic} mastery={mastery} />
      <ChecklistSummary items={items} />
      {listCourseSubtopics(topic, level).map(subtopic => (
        <Section key={subtopic.id} title={subtopic.title} isMinor>
          <ListCard>
            {items
              .filter(item => subtopic.sections.includes(item.section))
              .map(item => (
                <ChecklistRow key={item.section.specRef} item={item} />
              ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}
