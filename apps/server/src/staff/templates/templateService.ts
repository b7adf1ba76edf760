import type { ProgramContent, Template, TemplateUpdate } from '@fitness/api-contract/staff';
import { and, eq, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { programTemplates } from '../../database/schema';
import { ApiError } from '../../http/ApiError';
import { assertValidProgram } from '../programs/programRules';
import { requireRow } from '../requireRow';
import type { StaffContext } from '../StaffContext';
import { STARTER_TEMPLATES } from './starterTemplates';

function convertTemplateRow({ id, content, version }: typeof programTemplates.$inferSelect): Template {
  return { ...content, id, version, isStarter: false };
}

/** Returns the starters, then the department's own templates by name. */
export async function listTemplates({ database, departmentId }: StaffContext): Promise<Template[]> {
  const rows = await database.select().from(programTemplates).where(eq(programTemplates.departmentId, departmentId));
  return [...STARTER_TEMPLATES, ...sortBy(rows.map(convertTemplateRow), [(template) => template.name.toLowerCase()])];
}

export async function requireTemplate(context: StaffContext, templateId: string): Promise<Template> {
  const templates = await listTemplates(context);
  return requireRow(templates.filter((template) => template.id === templateId));
}

export async function createTemplate(
  { database, departmentId }: StaffContext,
  content: ProgramContent,
): Promise<Template> {
  assertValidProgram(content);
  return convertTemplateRow(
    requireRow(await database.insert(programTemplates).values({ departmentId, content }).returning()),
  );
}

export async function updateTemplate(
  context: StaffContext,
  templateId: string,
  { baseVersion, ...content }: TemplateUpdate,
): Promise<Template> {
  await requireTemplate(context, templateId);
  assertValidProgram(content);
  const [row] = await context.database
    .update(programTemplates)
    .set({ content, version: sql`${programTemplates.version} + 1` })
    .where(and(eq(programTemplates.id, templateId), eq(programTemplates.version, baseVersion)))
    .returning();
  if (!row) throw new ApiError(409, 'versionConflict', 'Another clinician saved this template while you were editing.');
  return convertTemplateRow(row);
}

export async function deleteTemplate(context: StaffContext, templateId: string): Promise<void> {
  await requireTemplate(context, templateId);
  await context.database.delete(programTemplates).where(eq(programTemplates.id, templateId));
}
