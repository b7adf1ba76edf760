import type { ReportWeek } from '@fitness/api-contract/staff';
import { formatDate } from '@fitness/programs';
import { Text, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';
import { Panel } from '../../components/Panel';
import { formatPercent } from '../../formatting/numbers';
import classes from './WeeklyChart.module.css';

interface WeeklyChartProps {
  title: string;
  description: string;
  weeks: readonly ReportWeek[];
  measure: 'participation' | 'adherence';
}

export function WeeklyChart({ title, description, weeks, measure }: WeeklyChartProps): ReactNode {
  const lastWeek = weeks.at(-1);
  return (
    <Panel title={title} subtitle={description}>
      <div className={classes.layout}>
        {lastWeek && (
          <div>
            <Text variant="overline">Last week</Text>
            <Text variant="metric" fz={76}>
              {formatPercent(lastWeek[measure])}
            </Text>
            <Text size="sm" c="dimmed">
              {formatDate(lastWeek.startDate, 'monthDay')} to {formatDate(lastWeek.endDate, 'monthDay')}
            </Text>
          </div>
        )}
        <ol className={classes.weeks}>
          {weeks.map(({ startDate, [measure]: fraction }) => (
            <li key={startDate} className={classes.week}>
              <Text size="xs" c="dimmed">
                <VisuallyHidden>Week of </VisuallyHidden>
                {formatDate(startDate, 'monthDay')}
              </Text>
              <div className={classes.track} data-withheld={fraction === null}>
                {fraction !== null && <div className={classes.bar} style={{ height: formatPercent(fraction) }} />}
              </div>
              <Text variant="metric" fz={20}>
                {formatPercent(fraction)}
                {fraction === null && <VisuallyHidden>Withheld</VisuallyHidden>}
              </Text>
            </li>
          ))}
        </ol>
      </div>
    </Panel>
  );
}
