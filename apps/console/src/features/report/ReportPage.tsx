import { MIN_REPORT_MEMBER_COUNT, type ReportWeek } from '@fitness/api-contract/staff';
import { formatDate } from '@fitness/programs';
import { Button, Paper, SimpleGrid, Stack } from '@mantine/core';
import { ChartColumn, Printer, ShieldCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { useCurrentStaff } from '../../api/CurrentStaffContext';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { PageHeader } from '../../components/PageHeader';
import { QueryResult } from '../../components/QueryResult';
import { WeeklyChart } from './WeeklyChart';

function ReportCharts({ weeks }: { weeks: readonly ReportWeek[] }): ReactNode {
  if (weeks.every(({ participation, adherence }) => participation === null && adherence === null)) {
    return (
      <Paper radius="lg" p="xl">
        <EmptyState
          icon={ChartColumn}
          title="Nothing to report yet"
          description={`Totals appear after the first full week with at least ${MIN_REPORT_MEMBER_COUNT} active members.`}
        />
      </Paper>
    );
  }
  return (
    <SimpleGrid>
      <WeeklyChart
        title="Participation"
        description="Active members who trained at least once in the week"
        weeks={weeks}
        measure="participation"
      />
      <WeeklyChart
        title="Adherence"
        description="Prescribed days that were completed"
        weeks={weeks}
        measure="adherence"
      />
    </SimpleGrid>
  );
}

export function ReportPage(): ReactNode {
  const { department, today } = useCurrentStaff();
  const reportQuery = api.useQuery('get', '/staff/report');

  return (
    <>
      <PageHeader overline={`${department.name} · ${formatDate(today, 'monthDayYear')}`} title="Department report">
        <Button
          variant="primary"
          leftSection={<Printer size={18} />}
          disabled={!reportQuery.data}
          onClick={() => window.print()}
        >
          Print
        </Button>
      </PageHeader>
      <Stack>
        <QueryResult query={reportQuery} subject="the report" loadingRowCount={6}>
          {({ weeks }) => <ReportCharts weeks={weeks} />}
        </QueryResult>
        <Notice tone="neutral" icon={ShieldCheck} title="Totals only">
          A chief never sees a name, a station, a pain report or a measurement. Figures cover finished weeks, are
          rounded to 5%, and are withheld for a week with fewer than {MIN_REPORT_MEMBER_COUNT} active members.
        </Notice>
      </Stack>
    </>
  );
}
