import type { CorrectionItem } from './correctionSchemas';

export type CommentGroup = { comment: string; items: CorrectionItem[] };

/** Groups consecutive items with the same non-empty comment, such as a missed word threshold. */
export function groupItemsByComment(items: readonly CorrectionItem[]): CommentGroup[] {
  const groups: CommentGroup[] = [];
  for (const item of items) {
    const lastGroup = groups.at(-1);
    if (item.comment !== '' && item.comment === lastGroup?.comment) lastGroup.items.push(item);
    else groups.push({ comment: item.comment, items: [item] });
  }
  return groups;
}
