import { ASSESSMENT_TYPES, type AssessmentTypeId } from '@fitness/exercises';
import { Group, Radio, SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { MovementThumbnail } from '../../components/MovementThumbnail';

interface AssessmentTypeInputProps {
  value: AssessmentTypeId;
  onChange: (typeId: AssessmentTypeId) => void;
}

export function AssessmentTypeInput({ value, onChange }: AssessmentTypeInputProps): ReactNode {
  return (
    <Radio.Group label="Movement" value={value} onChange={onChange}>
      <SimpleGrid cols={{ base: 1, xs: 2, md: 3 }} spacing="xs">
        {ASSESSMENT_TYPES.map(({ id, name }) => (
          <Radio.Card
            key={id}
            value={id}
            p={6}
            pr={10}
            radius={18}
            bd={`1.5px solid var(${id === value ? '--color-accent-text' : '--color-divider'})`}
          >
            <Group gap={10} wrap="nowrap">
              <MovementThumbnail movementId={id} />
              <Text fz={15} fw={600} lh={1.15} flex={1}>
                {name}
              </Text>
              <Radio.Indicator />
            </Group>
          </Radio.Card>
        ))}
      </SimpleGrid>
    </Radio.Group>
  );
}
