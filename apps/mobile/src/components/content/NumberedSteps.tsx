import type { ReactNode } from 'react';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Text } from './Text';
import { Tile } from './Tile';

export function NumberedSteps({ steps }: { steps: readonly string[] }): ReactNode {
  return (
    <RowGroup>
      {steps.map((step, index) => (
        <Row
          key={step}
          title={step}
          leading={
            <Tile>
              <Text variant="metric30" size={22} color="accentText">
                {index + 1}
              </Text>
            </Tile>
          }
        />
      ))}
    </RowGroup>
  );
}
