import type { ReactElement } from 'react';
import { COACH_APPEARANCE } from '../../components/coachAppearance';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TwoPanes } from '../../components/TwoPanes';
import { useAppNavigation } from '../../providers/useAppNavigation';
import { coachIdSchema, type CoachId } from '../../types/coachSetup';

const COACH_SUMMARIES: Record<CoachId, string> = {
  moles: 'Masses, Mᵣ and mole ratios',
  concentration: 'Solutions and titrations',
  gasVolume: 'Gases at room temperature',
  balancing: 'Any equation, with hints',
  rates: 'See why reactions speed up',
  energy: 'Bond energies and profiles',
};

export function ToolsScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen isTab hasTwoPanes>
      <Text role="heading" preset="title">
        Tools
      </Text>
      <TwoPanes
        first={
          <Section title="Coaches" isMinor>
            <ListCard>
              {coachIdSchema.options.map(coach => {
                const { title, icon, colour } = COACH_APPEARANCE[coach];
                return (
                  <ListRow
                    key={coach}
                    title={title}
                    subtitle={COACH_SUMMARIES[coach]}
                    leading={<IconTile icon={icon} colour={colour} size={50} />}
                    onPress={() => navigation.navigate('Coach', { coach })}
                  />
                );
              })}
            </ListCard>
          </Section>
        }
        second={
          <Section title="Reference" isMinor>
            <ListCard>
              <ListRow
                title="Periodic table"
                subtitle="With an Mᵣ calculator"
                leading={<IconTile icon="periodic-table" colour="pink" size={50} />}
                onPress={() => navigation.navigate('PeriodicTable', { isExamMode: false })}
              />
            </ListCard>
          </Section>
        }
      />
    </Screen>
  );
}
