import type { SyncedRecord } from "./records";

/**
 * The row to write for a form that opened on `original` and was saved with `fields`, or none.
 * Only the fields that the user changed are applied, so a version that sync stored in the
 * meantime keeps its others, and a club record stays the club's when only its files changed.
 */
export function applyChangedFields<Row extends SyncedRecord>(
  stored: Row | undefined,
  original: Row,
  fields: Partial<Row>,
): Row[] {
  if (!stored || stored.deleted) return [{ ...original, ...fields }];
  const changes = Object.entries(fields).filter(
    ([name, value]) => original[name as keyof Row] !== value,
  );
  return changes.length > 0
    ? [{ ...stored, ...Object.fromEntries(changes) }]
    : [];
}
