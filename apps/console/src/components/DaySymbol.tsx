import type { DayMark } from '@fitness/api-contract/staff';
import type { ReactNode } from 'react';
import classes from './DaySymbol.module.css';
import type { LegendEntry } from './Legend';

type DayKind = DayMark['status'] | 'painStop';

export const DAY_LABELS: Record<DayKind, string> = {
  adherent: 'Adherent',
  missed: 'Missed',
  open: 'Due',
  excused: 'Excused',
  nothingDue: 'Nothing due',
  painStop: 'Pain stop',
};

export function getDayKind({ status, hasPainStop }: DayMark): DayKind {
  return hasPainStop ? 'painStop' : status;
}

export function DaySymbol({ kind }: { kind: DayKind }): ReactNode {
  return <span className={classes.symbol} data-kind={kind} />;
}

export const DAY_LEGEND_ENTRIES: LegendEntry[] = (Object.keys(DAY_LABELS) as DayKind[]).map((kind) => ({
  label: DAY_LABELS[kind],
  symbol: <DaySymbol kind={kind} />,
}));
