import { Button, SimpleGrid, Stack, Title } from '@mantine/core';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../../api/api';
import { useCurrentStaff } from '../../api/CurrentStaffContext';
import { PageHeader } from '../../components/PageHeader';
import { QueryResult } from '../../components/QueryResult';
import { TemplateCard } from '../templates/TemplateCard';
import { MemberProgramsPanel } from './MemberProgramsPanel';

export function ProgramsPage(): ReactNode {
  const { department } = useCurrentStaff();
  const templatesQuery = api.useQuery('get', '/staff/templates');

  return (
    <>
      <PageHeader overline={department.name} title="Programs">
        <Button component={Link} to="/programs/templates/new" variant="primary" leftSection={<Plus size={20} />}>
          New template
        </Button>
      </PageHeader>
      <Stack>
        <section aria-label="Templates">
          <Title order={2} size="h3" mb="sm">
            Templates
          </Title>
          <QueryResult query={templatesQuery} subject="the templates">
            {(templates) => (
              <SimpleGrid cols={{ base: 1, sm: 2, md: 3 }}>
                {templates.map((template) => (
                  <TemplateCard key={template.id} template={template} />
                ))}
              </SimpleGrid>
            )}
          </QueryResult>
        </section>
        <MemberProgramsPanel />
      </Stack>
    </>
  );
}
