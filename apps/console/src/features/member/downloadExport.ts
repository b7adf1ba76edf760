import type { ExportDataset } from '@fitness/api-contract/staff';
import { fetchClient } from '../../api/api';

/** Unlike a plain link, this rejects when the request fails, for example after the sign-in has expired. */
export async function downloadExport(memberId: string, dataset: ExportDataset): Promise<void> {
  const { response } = await fetchClient.GET('/staff/members/{memberId}/export', {
    params: { path: { memberId }, query: { dataset } },
    parseAs: 'stream',
  });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = response.headers.get('content-disposition')?.match(/filename="(.+)"/)?.[1] ?? '';
  link.click();
  URL.revokeObjectURL(link.href);
}
