import { MAX_ROSTER_ROWS } from '@fitness/api-contract/staff';
import { formatCount } from '@fitness/programs';
import { Button, FileButton, Paper, SimpleGrid, Text } from '@mantine/core';
import { FileSpreadsheet } from 'lucide-react';
import { useRef, type DragEvent, type ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Panel } from '../../components/Panel';
import { MAX_ROSTER_FILE_MEGABYTES } from './readRosterFile';

interface RosterFilePickerProps {
  isLoading: boolean;
  onChoose: (file: File) => void;
}

const FILE_RULES = [
  { title: 'Required', text: 'A header row, with a Name column or with First name and Last name.' },
  { title: 'Optional', text: 'Employee ID, Station, Shift and Email, in any order. Other columns are ignored.' },
  {
    title: 'Importing again',
    text: 'People who are already on the roster are updated, not added twice. Nobody is removed.',
  },
];

export function RosterFilePicker({ isLoading, onChoose }: RosterFilePickerProps): ReactNode {
  const resetInputRef = useRef<() => void>(null);

  function chooseFile(file: File | null | undefined): void {
    if (file) onChoose(file);
    // Without a reset, choosing the same file after correcting it fires no change event.
    resetInputRef.current?.();
  }

  function chooseDroppedFile(event: DragEvent): void {
    event.preventDefault();
    chooseFile(event.dataTransfer.files[0]);
  }

  return (
    <>
      <Paper
        radius="lg"
        py={56}
        px="lg"
        bd="1.5px dashed var(--color-outline)"
        onDragOver={(event) => event.preventDefault()}
        onDrop={chooseDroppedFile}
      >
        <EmptyState
          icon={FileSpreadsheet}
          tone="accent"
          title="Drop a CSV or Excel file here"
          description={`Up to ${MAX_ROSTER_FILE_MEGABYTES} MB and ${formatCount(MAX_ROSTER_ROWS, 'row')}. You'll see a preview before anything is saved.`}
        >
          <FileButton
            accept=".csv,.tsv,.txt,.xlsx"
            inputProps={{ 'aria-label': 'Roster file' }}
            resetRef={resetInputRef}
            onChange={chooseFile}
          >
            {(buttonProps) => (
              <Button variant="primary" loading={isLoading} {...buttonProps}>
                Choose a file
              </Button>
            )}
          </FileButton>
        </EmptyState>
      </Paper>
      <Panel title="What the file needs">
        <SimpleGrid cols={{ base: 1, sm: 3 }} spacing="xl">
          {FILE_RULES.map(({ title, text }) => (
            <div key={title}>
              <Text variant="overline" mb={4}>
                {title}
              </Text>
              <Text>{text}</Text>
            </div>
          ))}
        </SimpleGrid>
      </Panel>
    </>
  );
}
