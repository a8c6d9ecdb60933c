const SYNC_FIELDS = ['revision', 'baseRevision', 'updatedAt'];

function serializeContent(record: unknown): string {
  return JSON.stringify(record, (_name, value: unknown) => {
    if (value === null || typeof value !== 'object' || Array.isArray(value)) return value;
    return Object.entries(value)
      .filter(([name]) => !SYNC_FIELDS.includes(name))
      .sort(([firstName], [secondName]) => (firstName < secondName ? -1 : 1));
  });
}

/** Compares two records, ignoring the order of their fields and the fields that sync assigns. */
export function hasSameContent(firstRecord: unknown, secondRecord: unknown): boolean {
  return serializeContent(firstRecord) === serializeContent(secondRecord);
}
