import type { Template } from '@fitness/api-contract/staff';
import { Box, Button, Group, Paper, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { DialogButton } from '../../components/DialogButton';
import { HeroCard } from '../../components/HeroCard';
import { MovementFigure } from '../../components/MovementThumbnail';
import { AssignTemplateDialog } from './AssignTemplateDialog';
import { formatTemplateSize } from './formatTemplateSize';

const MAX_FIGURE_COUNT = 3;

export function TemplateCard({ template }: { template: Template }): ReactNode {
  return (
    <Paper component="article" aria-label={template.name} radius="lg" p="xs">
      <HeroCard bdrs="md" px="md" py="sm">
        <Group gap="sm" wrap="nowrap">
          {template.items.slice(0, MAX_FIGURE_COUNT).map(({ id, exerciseId }) => (
            <Box key={id} h={88} flex={1} miw={0}>
              <MovementFigure movementId={exerciseId} />
            </Box>
          ))}
        </Group>
      </HeroCard>
      <Group gap={0} pl="xs" pt="sm" pb={4}>
        <Box flex="1 1 11rem">
          <Title order={3} size="h2" fz={24}>
            {template.name}
          </Title>
          <Text size="sm" c="dimmed">
            {template.isStarter && 'Starter · '}
            {formatTemplateSize(template)}
          </Text>
        </Box>
        <Group gap={0} wrap="nowrap" ml="auto">
          <Button component={Link} to={`/programs/templates/${template.id}`} variant="text">
            Edit
          </Button>
          <DialogButton
            variant="textAccent"
            renderDialog={(onClose) => <AssignTemplateDialog template={template} onClose={onClose} />}
          >
            Assign
          </DialogButton>
        </Group>
      </Group>
    </Paper>
  );
}
