import type { ExportDataset } from '@fitness/api-contract/staff';
import { deburr, kebabCase } from 'es-toolkit';
import Papa from 'papaparse';
import { requireMember } from '../members/memberQueries';
import type { StaffContext } from '../StaffContext';
import { TABLE_LOADERS } from './exportTables';

export async function exportMemberData(
  context: StaffContext,
  memberId: string,
  dataset: ExportDataset,
): Promise<{ fileName: string; csv: string }> {
  const { name, employeeId } = await requireMember(context, memberId);
  const { headings, rows } = await TABLE_LOADERS[dataset](context, memberId);
  const allRows = [['Member', 'Employee ID', ...headings], ...rows.map((cells) => [name, employeeId, ...cells])];
  const asciiName = deburr(name).replace(/[^a-z\d]+/gi, ' ');
  return {
    fileName: `${kebabCase(`${asciiName} ${dataset}`)}-${context.today}.csv`,
    // Excel reads a CSV file as UTF-8 only when it starts with a byte-order mark.
    csv: Papa.BYTE_ORDER_MARK + Papa.unparse(allRows, { escapeFormulae: true }),
  };
}
