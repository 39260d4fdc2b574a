import type { ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { KIND_COLOURS } from './ElementCell';

export function TableNotes({ isInteractive }: { isInteractive: boolean }): ReactElement {
  return (
    <>
      {isInteractive && (
        <Row wraps>
          <Badge label="Metal" colour={KIND_COLOURS.metal} />
          <Badge label="Non-metal" colour={KIND_COLOURS.nonMetal} />
          <Text preset="secondary" colour="textMuted">
            Tap any element.
          </Text>
        </Row>
      )}
      <Text preset="caption" colour="textMuted">
        * Elements 58 to 71 and 90 to 103 are left out. Only copper and chlorine have relative
        atomic masses that are not rounded to a whole number. Square brackets show the mass number
        of one isotope.
      </Text>
    </>
  );
}
