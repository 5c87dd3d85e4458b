import {isDeepStrictEqual} from 'node:util';
import * as z from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const VALUES_OF_EACH_TYPE = [null, true, 0.5, '', 'x'.repeat(5000), [], {}];

function listObjectVariants({properties = {}}: JsonSchema, validValue: object): unknown[] {
  const variants = Object.entries(validValue).flatMap(([key, value]) =>
    listCandidates(properties[key] as JsonSchema, value).map(candidate => ({
      ...validValue,
      [key]: candidate,
    })),
  );
  return [...variants, {...validValue, unknownField: true}];
}

/** Returns the values at and just beyond each limit that `jsonSchema` declares. */
function listBoundaryValues(jsonSchema: JsonSchema, validValue: unknown): unknown[] {
  const {anyOf, maxLength, minimum, maximum, maxItems} = jsonSchema;
  if (anyOf) {
    return anyOf.flatMap(option => listBoundaryValues(option, validValue));
  }
  if (jsonSchema.enum) {
    return [...jsonSchema.enum, 'unlisted'];
  }
  if (maxLength !== undefined) {
    // A multi-byte character shows that the limit counts characters and not bytes.
    return ['€'.repeat(maxLength), '€'.repeat(maxLength + 1)];
  }
  if (minimum !== undefined && maximum !== undefined) {
    return [minimum - 1, minimum, maximum, maximum + 1];
  }
  if (maxItems !== undefined && Array.isArray(validValue)) {
    return [Array(maxItems).fill(validValue[0]), Array(maxItems + 1).fill(validValue[0])];
  }
  return jsonSchema.type === 'object' ? listObjectVariants(jsonSchema, Object(validValue)) : [];
}

function listCandidates(jsonSchema: JsonSchema, validValue: unknown): unknown[] {
  return [...VALUES_OF_EACH_TYPE, ...listBoundaryValues(jsonSchema, validValue)];
}

/** Derives test values from `fieldSchema`. A value is valid when parsing leaves it unchanged. */
export function listFieldSamples(fieldSchema: z.ZodType, validValue: unknown) {
  const candidates = listCandidates(z.toJSONSchema(fieldSchema), validValue);
  const isValid = (value: unknown) => isDeepStrictEqual(fieldSchema.safeParse(value).data, value);
  return {
    validValues: [validValue, ...candidates.filter(isValid)],
    invalidValues: candidates.filter(value => !isValid(value)),
  };
}
