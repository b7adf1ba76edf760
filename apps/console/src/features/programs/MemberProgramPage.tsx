import type { ReactNode } from 'react';
import { useParams, useSearchParams } from 'react-router';
import { api } from '../../api/api';
import { combineQueries } from '../../api/queryState';
import { PageQueryResult } from '../../components/PageQueryResult';
import { MemberProgramBuilder } from './MemberProgramBuilder';

const PAGE_PROPS = { title: 'Program', subject: 'the program', parent: { label: 'Programs', path: '/programs' } };

export function MemberProgramPage(): ReactNode {
  const { memberId = '' } = useParams();
  const [searchParams] = useSearchParams();
  const init = { params: { path: { memberId } } };
  const memberQuery = api.useQuery('get', '/staff/members/{memberId}', init);
  const programQuery = api.useQuery('get', '/staff/members/{memberId}/program', init);
  const templatesQuery = api.useQuery('get', '/staff/templates');

  return (
    <PageQueryResult query={combineQueries(memberQuery, programQuery, templatesQuery)} {...PAGE_PROPS}>
      {([member, program, templates]) => (
        <MemberProgramBuilder
          key={member.id}
          member={member}
          program={program}
          initialTemplate={templates.find(({ id }) => id === searchParams.get('template'))}
        />
      )}
    </PageQueryResult>
  );
}
