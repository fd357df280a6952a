export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  fileBytes: 100 * BYTES_PER_MEGABYTE,
  collectionBytes: 200 * BYTES_PER_MEGABYTE,
  noteCount: 50_000,
};

export type ImportLimitName = keyof typeof IMPORT_LIMITS;

export class ImportLimitError extends RangeError {
  constructor(
    readonly limitName: ImportLimitName,
    value: number,
  ) {
    super(`${limitName} must be at most ${IMPORT_LIMITS[limitName]}, received ${value}`);
  }
}

export function assertWithinLimit(limitName: ImportLimitName, value: number): void {
  if (value > IMPORT_LIMITS[limitName]) throw new ImportLimitError(limitName, value);
}
