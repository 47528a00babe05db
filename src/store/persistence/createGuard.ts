import type * as v from "valibot";

type Guard = (value: unknown) => boolean;

type SupportedSchema =
  | v.CustomSchema<unknown, undefined>
  | v.PicklistSchema<v.PicklistOptions, undefined>
  | v.NullableSchema<v.GenericSchema, undefined>
  | v.ObjectSchema<v.ObjectEntries, undefined>;

function createObjectGuard(entries: v.ObjectEntries): Guard {
  const fields = Object.entries(entries).map(([key, schema]) => ({
    key,
    isValid: createGuard(schema),
  }));
  return (value) => {
    if (typeof value !== "object" || value === null) return false;
    for (const { key, isValid } of fields) {
      if (!isValid((value as Record<string, unknown>)[key])) return false;
    }
    return true;
  };
}

/**
 * Returns a predicate that accepts what `v.is(schema, value)` accepts. Valibot copies each object
 * and allocates a result for each field, which is too slow for a long history.
 * Throws for a schema that has a pipe or an unsupported type.
 */
export function createGuard(schema: v.GenericSchema): Guard {
  if ("pipe" in schema) throw new Error(`createGuard: the "${schema.type}" schema has a pipe`);
  if (schema.type === "boolean") return (value) => typeof value === "boolean";

  const supported = schema as SupportedSchema;
  switch (supported.type) {
    case "custom":
      return supported.check;
    case "picklist": {
      const options: readonly unknown[] = supported.options;
      return (value) => options.includes(value);
    }
    case "nullable": {
      const isValid = createGuard(supported.wrapped);
      return (value) => value === null || isValid(value);
    }
    case "object":
      return createObjectGuard(supported.entries);
    default:
      throw new Error(`createGuard: the schema type "${schema.type}" is unsupported`);
  }
}
