import type { Template } from '@fitness/api-contract/staff';
import { Box, Button, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { combineQueries } from '../../api/queryState';
import { Dialog } from '../../components/Dialog';
import { QueryResult } from '../../components/QueryResult';
import { StatusChip } from '../../components/StatusChip';
import { formatMovementName } from '../../formatting/movements';
import { formatTemplateSize } from './formatTemplateSize';
import { suggestTemplates } from './suggestTemplates';

interface ChooseTemplateDialogProps {
  memberId: string;
  onChoose: (template: Template) => void;
  onClose: () => void;
}

export function ChooseTemplateDialog({ memberId, onChoose, onClose }: ChooseTemplateDialogProps): ReactNode {
  const templatesQuery = api.useQuery('get', '/staff/templates');
  const screeningsQuery = api.useQuery('get', '/staff/members/{memberId}/screenings', {
    params: { path: { memberId } },
  });

  function chooseTemplate(template: Template): void {
    onChoose(template);
    onClose();
  }

  function renderTemplate(template: Template, isSuggested: boolean): ReactNode {
    return (
      <Group key={template.id} wrap="nowrap">
        <Box flex={1}>
          <Group gap="0 8px" mih={28}>
            <Text fw={600}>{template.name}</Text>
            {isSuggested && <StatusChip tone="accent" label="Matches the screening" />}
          </Group>
          <Text size="sm" c="dimmed">
            {formatTemplateSize(template)} ·{' '}
            {template.items.map(({ exerciseId }) => formatMovementName(exerciseId)).join(', ')}
          </Text>
        </Box>
        <Button aria-label={`Use ${template.name}`} onClick={() => chooseTemplate(template)}>
          Use
        </Button>
      </Group>
    );
  }

  return (
    <Dialog title="Use a template" width={640} onClose={onClose}>
      <Stack>
        <Text c="dimmed">Its exercises replace those in your draft. Nothing reaches the member until you publish.</Text>
        <QueryResult query={combineQueries(templatesQuery, screeningsQuery)} subject="the templates">
          {([templates, [screening]]) => {
            const suggestions = screening ? suggestTemplates(templates, screening.findings) : [];
            return [...new Set([...suggestions, ...templates])].map((template) =>
              renderTemplate(template, suggestions.includes(template)),
            );
          }}
        </QueryResult>
      </Stack>
    </Dialog>
  );
}
