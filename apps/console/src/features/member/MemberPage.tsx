import { Button, Stack } from '@mantine/core';
import { ListChecks, Pencil } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, Outlet, useParams } from 'react-router';
import { api } from '../../api/api';
import { DialogButton } from '../../components/DialogButton';
import { PageHeader } from '../../components/PageHeader';
import { PageQueryResult } from '../../components/PageQueryResult';
import { StatusChip } from '../../components/StatusChip';
import { formatMemberDetails, joinDetails } from '../../formatting/members';
import { MemberDialog } from '../roster/MemberDialog';
import { MEMBER_STATUS_CHIPS } from '../roster/memberStatusChips';
import { formatRotationName } from '../schedule/scheduleTexts';
import { ExportMenu } from './ExportMenu';
import { MemberTabs } from './MemberTabs';

const PARENT = { label: 'Members', path: '/members' };

export function MemberPage(): ReactNode {
  const { memberId = '' } = useParams();
  const memberQuery = api.useQuery('get', '/staff/members/{memberId}', { params: { path: { memberId } } });

  return (
    <PageQueryResult query={memberQuery} title="Member" subject="this member" parent={PARENT}>
      {(member) => (
        <div key={member.id}>
          <PageHeader
            overline={[PARENT]}
            title={member.name}
            documentTitle="Member"
            badge={<StatusChip {...MEMBER_STATUS_CHIPS[member.status]} />}
            subtitle={joinDetails([
              formatMemberDetails(member),
              member.shiftSchedule && formatRotationName(member.shiftSchedule),
              member.email,
            ])}
          >
            <DialogButton
              variant="text"
              leftSection={<Pencil size={17} />}
              renderDialog={(onClose) => <MemberDialog member={member} onClose={onClose} />}
            >
              Edit details
            </DialogButton>
            <ExportMenu memberId={member.id} />
            <Button
              component={Link}
              to={`/programs/members/${member.id}`}
              variant={member.account && member.program ? 'primary' : 'secondary'}
              leftSection={<ListChecks size={19} />}
            >
              {member.program ? 'Edit program' : 'Build program'}
            </Button>
          </PageHeader>
          <Stack>
            <MemberTabs />
            <Outlet context={member} />
          </Stack>
        </div>
      )}
    </PageQueryResult>
  );
}
