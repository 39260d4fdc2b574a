import type { ReactElement } from 'react';
import { COACH_APPEARANCE } from '../../components/coachAppearance';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { ShortcutTile } from '../../components/ShortcutTile';
import { useLayout } from '../../components/useLayout';
import { useAppNavigation } from '../../providers/useAppNavigation';
import { coachIdSchema } from '../../types/coachSetup';

export function CoachTiles(): ReactElement {
  const navigation = useAppNavigation();
  const { isNarrow } = useLayout();
  return (
    <Section title="Coaches">
      <Row wraps align="stretch">
        {coachIdSchema.options.map(coach => {
          const { shortName, title, icon, colour } = COACH_APPEARANCE[coach];
          return (
            <ShortcutTile
              key={coach}
              label={shortName}
              fullLabel={title}
              icon={icon}
              colour={colour}
              minWidth={isNarrow ? '45%' : '30%'}
              onPress={() => navigation.navigate('Coach', { coach })}
            />
          );
        })}
      </Row>
    </Section>
  );
}
