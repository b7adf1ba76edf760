import type { ReactNode } from 'react';
import { useCurrentStaff } from '../../api/CurrentStaffContext';
import { PageHeader } from '../../components/PageHeader';
import { AddMemberButtons } from './AddMemberButtons';
import { RosterPanel } from './RosterPanel';

export function MembersPage(): ReactNode {
  const { department } = useCurrentStaff();
  return (
    <>
      <PageHeader overline={department.name} title="Members">
        <AddMemberButtons variant="primary" />
      </PageHeader>
      <RosterPanel />
    </>
  );
}
