import { Stack } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/api';
import { Notice } from '../../components/Notice';
import { PageHeader } from '../../components/PageHeader';
import { ImportPreview } from './ImportPreview';
import { readRosterFile } from './readRosterFile';
import { RosterFilePicker } from './RosterFilePicker';

export function RosterImportPage(): ReactNode {
  const [fileName, setFileName] = useState('');
  const [readError, setReadError] = useState<string | null>(null);
  const previewImport = api.useMutation('post', '/staff/roster-imports/preview');
  const errorMessage = readError ?? previewImport.error?.message;

  async function previewFile(file: File): Promise<void> {
    const result = await readRosterFile(file);
    setFileName(file.name);
    setReadError(result.kind === 'refused' ? result.message : null);
    if (result.kind === 'read') previewImport.mutate({ body: { fileBase64: result.fileBase64 } });
  }

  return (
    <>
      <PageHeader overline={[{ label: 'Members', path: '/members' }]} title="Import roster" />
      <Stack>
        {errorMessage && <Notice title={`Couldn't read ${fileName}`}>{errorMessage}</Notice>}
        {previewImport.isSuccess ? (
          <ImportPreview
            fileName={fileName}
            fileBase64={previewImport.variables.body.fileBase64}
            preview={previewImport.data}
            onRestart={previewImport.reset}
          />
        ) : (
          <RosterFilePicker isLoading={previewImport.isPending} onChoose={(file) => void previewFile(file)} />
        )}
      </Stack>
    </>
  );
}
