import type { SchemaObject, ValidateFunction } from 'ajv';

/** The only way to Ajv, so that it is loaded at first use. Each schema object is compiled once. */
export async function validatorFor<T>(schema: SchemaObject): Promise<ValidateFunction<T>> {
  const { ajv } = await import('./ajv');
  return ajv.compile<T>(schema);
}
