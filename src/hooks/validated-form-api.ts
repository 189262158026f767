import type { ReactFormExtendedApi, StandardSchemaV1 } from '@tanstack/react-form';

/** A form whose only validator is the `onDynamic` schema. Each `undefined` is an unused validator. */
export type ValidatedFormApi<
  Values,
  Schema extends StandardSchemaV1<Values, unknown>,
  SubmitMeta = unknown,
> = ReactFormExtendedApi<
  Values,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  undefined,
  Schema,
  undefined,
  undefined,
  SubmitMeta
>;
