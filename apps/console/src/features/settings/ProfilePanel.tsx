import { staffProfileInputSchema } from '@fitness/api-contract/staff';
import { Button, Group, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { createSearchParams, Link } from 'react-router';
import { api } from '../../api/api';
import { useCurrentStaff } from '../../api/CurrentStaffContext';
import { ErrorNotice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { showSuccessToast } from '../../components/toasts';

export function ProfilePanel(): ReactNode {
  const { name, title, email, role } = useCurrentStaff();
  const form = useForm({
    initialValues: { name, title },
    validate: schemaResolver(staffProfileInputSchema, { sync: true }),
  });
  const updateProfile = api.useMutation('patch', '/staff/me', { onSuccess: () => showSuccessToast('Profile saved.') });

  return (
    <Panel title="Your profile" subtitle={email}>
      <form noValidate onSubmit={form.onSubmit((body) => updateProfile.mutate({ body }))}>
        <Stack gap="sm">
          <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
            <TextInput label="Name" autoComplete="name" {...form.getInputProps('name')} />
            <TextInput
              label="Title"
              autoComplete="organization-title"
              description={role === 'clinician' && 'Members see it on their program.'}
              {...form.getInputProps('title')}
            />
          </SimpleGrid>
          <ErrorNotice error={updateProfile.error} />
          <Group gap="sm">
            <Button type="submit" loading={updateProfile.isPending}>
              Save profile
            </Button>
            <Button
              component={Link}
              to={`/set-password?${createSearchParams({ email })}`}
              reloadDocument
              variant="text"
            >
              Change password
            </Button>
          </Group>
        </Stack>
      </form>
    </Panel>
  );
}
