import type { AttentionItem } from '@fitness/api-contract/staff';

/** `subjectId` is unique only within one member and kind. */
export function getAttentionKey({ member, kind, subjectId }: AttentionItem): string {
  return `${member.id}/${kind}/${subjectId}`;
}
