import { identifierSchema, versionSchema } from '../primitives';
import { memberSelectionSchema } from './members';
import { programContentInputSchema, programContentSchema } from './programs';

export const templateSchema = programContentSchema.merge({
  id: 'string',
  /** A starter cannot be changed or deleted; a clinician saves a copy instead. */
  isStarter: 'boolean',
  version: versionSchema,
});
export type Template = typeof templateSchema.infer;

/** `baseVersion` is the template's `version` when editing began. */
export const templateUpdateSchema = programContentInputSchema.merge({ baseVersion: versionSchema });
export type TemplateUpdate = typeof templateUpdateSchema.infer;

export const programAssignmentInputSchema = memberSelectionSchema.merge({ templateId: identifierSchema });
export type ProgramAssignmentInput = typeof programAssignmentInputSchema.infer;
