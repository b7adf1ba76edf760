import type { RosterImportRow } from '@fitness/api-contract/staff';
import { Button, Radio, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Column } from '../../components/DataTable';
import { Panel } from '../../components/Panel';
import { formatMemberDetails, joinDetails } from '../../formatting/members';
import { FileRowsTable } from './FileRowsTable';

/** Maps a row number to the id of the member that the row describes, or to null for a new member. */
export type NameMatches = ReadonlyMap<number, string | null>;

interface NameMatchesPanelProps {
  rows: readonly RosterImportRow[];
  matches: NameMatches;
  onChange: (matches: NameMatches) => void;
}

export function NameMatchesPanel({ rows, matches, onChange }: NameMatchesPanelProps): ReactNode {
  const singleMatches = rows.flatMap(({ rowNumber, candidates }) =>
    candidates.length === 1 && !matches.has(rowNumber) ? candidates.map(({ id }) => [rowNumber, id] as const) : [],
  );

  function renderChoices({ rowNumber, member, candidates }: RosterImportRow): ReactNode {
    const choices = [
      ...candidates.map((candidate) => ({
        memberId: candidate.id,
        label: joinDetails([`Same person as ${candidate.name}`, formatMemberDetails(candidate)]),
      })),
      { memberId: null, label: 'Someone else: add as a new member' },
    ];
    return (
      <div role="radiogroup" aria-label={`${member.name} in row ${rowNumber}`}>
        {choices.map(({ memberId, label }) => (
          <Radio
            key={memberId}
            name={`row-${rowNumber}`}
            label={label}
            c="var(--color-text)"
            checked={matches.get(rowNumber) === memberId}
            onChange={() => onChange(new Map(matches).set(rowNumber, memberId))}
          />
        ))}
      </div>
    );
  }

  const columns: Column<RosterImportRow>[] = [
    {
      header: 'In the file',
      renderCell: ({ member }) => (
        <>
          <strong>{member.name}</strong>
          <Text size="sm">{formatMemberDetails(member)}</Text>
        </>
      ),
    },
    { header: 'Who is this?', renderCell: renderChoices },
  ];
  const action = singleMatches.length > 1 && (
    <Button variant="textAccent" onClick={() => onChange(new Map([...matches, ...singleMatches]))}>
      Mark {singleMatches.length} as the same person
    </Button>
  );

  return (
    <Panel
      title="Confirm name matches"
      subtitle="These rows match someone on the roster by name alone."
      actions={action}
    >
      <FileRowsTable label="Name matches" columns={columns} rows={rows} />
    </Panel>
  );
}
