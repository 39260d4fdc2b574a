import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { FieldMessage } from '../../../components/FieldMessage';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { calculateRelativeFormulaMass } from '../../../helpers/chemistry/calculateRelativeFormulaMass';
import { describeMissingAtomicMass } from '../../../helpers/chemistry/describeMissingAtomicMass';
import { getElement } from '../../../helpers/chemistry/elements';
import { formatFormula } from '../../../helpers/chemistry/formatFormula';
import { formatRelativeFormulaMassSum } from '../../../helpers/chemistry/formatRelativeFormulaMassSum';
import { formatResult } from '../../../helpers/numbers/formatResult';
import { listMassShares } from '../../../helpers/periodicTable/listMassShares';
import { useAppSelector } from '../../../providers/StoreProvider';
import type { Formula } from '../../../types/chemistry';
import { ResultCard } from '../ResultCard';

export function MassBreakdown({ formula }: { formula: Formula }): ReactElement {
  const decimalPlaces = useAppSelector(state => state.settings.displayDp);
  const mass = calculateRelativeFormulaMass(formula);
  if (!mass.ok) {
    return <FieldMessage message={describeMissingAtomicMass(mass.error)} />;
  }
  const sum = formatRelativeFormulaMassSum(formula);
  return (
    <>
      <ResultCard
        title={`Mᵣ of ${formatFormula(formula)}`}
        value={String(mass.value)}
        note={sum.ok ? sum.value : ''}
      />
      <Section title="Percentage by mass" isMinor>
        <Card>
          {listMassShares(formula, mass.value).map(({ symbol, relativeMass, percentage }) => (
            <Stack key={symbol} gap="xs">
              <Row wraps justify="space-between">
                <Text preset="label">{symbol}</Text>
                <Text preset="secondary" colour="textMuted" style={{ flexShrink: 1 }}>
                  {`${relativeMass} ÷ ${mass.value} × 100 = `}
                  <Text preset="label">{`${formatResult(percentage, decimalPlaces)}%`}</Text>
                </Text>
              </Row>
              <ProgressBar label={getElement(symbol).name} fraction={percentage / 100} />
            </Stack>
          ))}
        </Card>
      </Section>
    </>
  );
}
