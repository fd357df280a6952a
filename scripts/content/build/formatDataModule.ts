type DataModule = {
  /** The file name without its extension. */
  name: string;
  exportName: string;
  /** A type expression, which may use `import('@/…')`. */
  type: string;
  value: unknown;
};

/** Returns a module and its declaration, so that TypeScript does not infer a type from the data. */
export function formatDataModule({
  name,
  exportName,
  type,
  value,
}: DataModule): Record<string, string> {
  return {
    [`${name}.js`]: `export const ${exportName} = ${JSON.stringify(value)};\n`,
    [`${name}.d.ts`]: `export declare const ${exportName}: ${type};\n`,
  };
}
