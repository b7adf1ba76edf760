import type { InviteStatus, MemberRecord, Screening, Template } from '@fitness/api-contract/staff';
import { Button, SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../../api/api';
import { combineQueries } from '../../api/queryState';
import { DialogButton } from '../../components/DialogButton';
import { QueryResult } from '../../components/QueryResult';
import { InviteActions } from '../invites/InviteActions';
import { formatInviteCode } from '../invites/inviteTexts';
import { isInviteInForce } from '../invites/isInviteInForce';
import { IssueInviteButton } from '../invites/IssueInviteButton';
import { formatFinding } from '../screenings/formatFinding';
import { ScreeningDialog } from '../screenings/ScreeningDialog';
import { suggestTemplates } from '../templates/suggestTemplates';
import { SetupStep } from './SetupStep';

interface StepProps {
  member: MemberRecord;
  screening: Screening | undefined;
}

const MAX_SUGGESTION_COUNT = 4;

const INVITE_STATUS_TEXTS: Record<InviteStatus, string> = {
  issued: 'is waiting to be used',
  redeemed: 'has been used',
  expired: 'has expired',
  revoked: 'was revoked',
};

function ScreeningStep({ member, screening }: StepProps): ReactNode {
  const isCurrent = !screening && !member.program;
  const description = screening
    ? screening.findings.map(formatFinding).join(' · ') || 'No focus areas found'
    : 'Record the focus areas that you found in person.';
  return (
    <SetupStep
      stepNumber={1}
      title="Screen"
      description={description}
      isDone={screening !== undefined}
      isCurrent={isCurrent}
    >
      <DialogButton
        variant={isCurrent ? 'primary' : 'secondary'}
        renderDialog={(onClose) => <ScreeningDialog memberId={member.id} screening={screening} onClose={onClose} />}
      >
        {screening ? 'Edit screening' : 'Record screening'}
      </DialogButton>
    </SetupStep>
  );
}

function ProgramStep({
  member: { id, program },
  screening,
  templates,
}: StepProps & { templates: Template[] }): ReactNode {
  const suggestions = screening && !program ? suggestTemplates(templates, screening.findings) : [];
  const description = program
    ? `${program.name}, version ${program.version}`
    : 'Start from a template that matches the screening, then adjust it.';
  return (
    <SetupStep
      stepNumber={2}
      title="Prescribe"
      description={description}
      isDone={program !== null}
      isCurrent={screening !== undefined && !program}
    >
      {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((template, index) => (
        <Button
          key={template.id}
          component={Link}
          to={`/programs/members/${id}?template=${template.id}`}
          variant={index === 0 ? 'primary' : 'secondary'}
          maw="100%"
          justify="start"
        >
          Use {template.name}
        </Button>
      ))}
      {suggestions.length === 0 && (
        <Button component={Link} to={`/programs/members/${id}`}>
          Open the builder
        </Button>
      )}
    </SetupStep>
  );
}

function InviteStep({ member }: { member: MemberRecord }): ReactNode {
  const { invite } = member;
  const isDone = invite !== null && isInviteInForce(invite);
  const isCurrent = member.program !== null && !isDone;
  const description = invite
    ? `Code ${formatInviteCode(invite.code)} ${INVITE_STATUS_TEXTS[invite.status]}.`
    : 'Print a card with the code that opens the app.';
  return (
    <SetupStep stepNumber={3} title="Invite" description={description} isDone={isDone} isCurrent={isCurrent}>
      {invite ? (
        <InviteActions invite={invite} />
      ) : (
        <IssueInviteButton memberId={member.id} variant={isCurrent ? 'primary' : 'secondary'} />
      )}
    </SetupStep>
  );
}

export function SetupSteps({ member }: { member: MemberRecord }): ReactNode {
  const screeningsQuery = api.useQuery('get', '/staff/members/{memberId}/screenings', {
    params: { path: { memberId: member.id } },
  });
  const templatesQuery = api.useQuery('get', '/staff/templates');

  return (
    <QueryResult query={combineQueries(screeningsQuery, templatesQuery)} subject="the next steps">
      {([[screening], templates]) => (
        <SimpleGrid cols={{ base: 1, md: 3 }}>
          <ScreeningStep member={member} screening={screening} />
          <ProgramStep member={member} screening={screening} templates={templates} />
          <InviteStep member={member} />
        </SimpleGrid>
      )}
    </QueryResult>
  );
}
