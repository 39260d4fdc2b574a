import type { ComponentProps, ReactElement } from 'react';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { RichText } from '../../components/RichText';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { WorkingSteps } from '../../components/WorkingSteps';
import type { FencedBlock } from '../../helpers/notes/fencedBlocks';
import { parseWorking } from '../../helpers/notes/parseWorking';
import { EquationBox } from './EquationBox';
import { ChecklistBlock } from './examSkills/ChecklistBlock';
import { DefinitionsBlock } from './examSkills/DefinitionsBlock';
import { SampleAnswerBlock } from './examSkills/SampleAnswerBlock';
import { WordingBlock } from './examSkills/WordingBlock';
import { NoteFigure } from './NoteFigure';

const CALLOUTS: Record<string, ComponentProps<typeof Callout>> = {
  mistake: { tone: 'warning', title: 'Common mistake' },
  tip: { tone: 'tip', title: 'Exam tip' },
  safety: { tone: 'error', title: 'Safety', icon: 'safety-goggles' },
  higher: { tone: 'neutral', title: 'Higher tier only', icon: 'chevron-double-up' },
  separate: { tone: 'neutral', title: 'Separate Chemistry only', icon: 'flask-outline' },
};

type Props = { block: FencedBlock; onTermPress(termId: string): void };

export function NoteBlock({ block: { name, text }, onTermPress }: Props): ReactElement {
  if (name === 'figure') {
    return <NoteFigure figureId={text} />;
  }
  if (name === 'equation') {
    return <EquationBox text={text} />;
  }
  if (name === 'definitions') {
    return <DefinitionsBlock text={text} onTermPress={onTermPress} />;
  }
  if (name === 'wording') {
    return <WordingBlock text={text} onTermPress={onTermPress} />;
  }
  if (name === 'sample') {
    return <SampleAnswerBlock text={text} />;
  }
  if (name === 'checklist') {
    return <ChecklistBlock text={text} />;
  }
  if (name === 'example') {
    return (
      <Card>
        <Row>
          <Icon name="pencil-outline" colour="primary" size={20} />
          <Stack fills>
            <Text preset="label" colour="primary">
              Worked example
            </Text>
          </Stack>
        </Row>
        <WorkingSteps working={parseWorking(text)} onTermPress={onTermPress} />
      </Card>
    );
  }
  const callout = CALLOUTS[name];
  if (!callout) {
    throw new Error(`Unknown fenced block name: ${name}`);
  }
  return (
    <Callout {...callout}>
      {text
        .split('\n')
        .filter(Boolean)
        .map(line => (
          <RichText key={line} onTermPress={onTermPress}>
            {line}
          </RichText>
        ))}
    </Callout>
  );
}
