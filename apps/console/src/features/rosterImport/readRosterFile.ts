import { MAX_ROSTER_FILE_BYTES } from '@fitness/api-contract/staff';

export const MAX_ROSTER_FILE_MEGABYTES = MAX_ROSTER_FILE_BYTES / 1024 ** 2;

type RosterFileResult = { kind: 'read'; fileBase64: string } | { kind: 'refused'; message: string };

export function readRosterFile(file: File): Promise<RosterFileResult> {
  return new Promise((resolve) => {
    if (file.size > MAX_ROSTER_FILE_BYTES) {
      resolve({
        kind: 'refused',
        message: `The file is larger than ${MAX_ROSTER_FILE_MEGABYTES} MB. Split it, or remove what is not the roster.`,
      });
      return;
    }
    const reader = new FileReader();
    reader.onload = () => resolve({ kind: 'read', fileBase64: (reader.result as string).split(';base64,')[1] ?? '' });
    reader.onerror = () => resolve({ kind: 'refused', message: "The file couldn't be opened. Choose it again." });
    reader.readAsDataURL(file);
  });
}
