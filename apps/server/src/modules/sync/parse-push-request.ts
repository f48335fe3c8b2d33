import {
  MAX_PUSH_CHANGE_COUNT,
  type PushRequest,
  pushRequestSchema,
} from '@pet-records/domain/api/sync';
import { SCHEMA_VERSION } from '@pet-records/domain/tables/tables';
import parseSecureJson from 'secure-json-parse';

import { ApiError, parseInput } from '../../http/api-error';

/** A parsed array or object takes about 50 times the memory of its brackets. */
const MAX_JSON_VALUE_COUNT = 250 * MAX_PUSH_CHANGE_COUNT;
const MAX_JSON_DEPTH = 32;

const QUOTE = 0x22;
const BACKSLASH = 0x5c;
const COMMA = 0x2c;
const OPENING_BRACKET = 0x5b;
const CLOSING_BRACKET = 0x5d;
const OPENING_BRACE = 0x7b;
const CLOSING_BRACE = 0x7d;

function findClosingQuote(json: Buffer, openingIndex: number): number {
  const { length } = json;
  let index = openingIndex + 1;
  while (index < length && json[index] !== QUOTE) index += json[index] === BACKSLASH ? 2 : 1;
  return index;
}

/** Allocates nothing, so that the cost of a body is known before it is parsed. */
function assertBoundedStructure(json: Buffer): void {
  let valueCount = 0;
  let depth = 0;
  for (let index = 0; index < json.length; index += 1) {
    const byte = json[index];
    if (byte === QUOTE) {
      index = findClosingQuote(json, index);
    } else if (byte === CLOSING_BRACKET || byte === CLOSING_BRACE) {
      depth -= 1;
    } else if (byte === OPENING_BRACKET || byte === OPENING_BRACE || byte === COMMA) {
      valueCount += 1;
      if (byte !== COMMA) depth += 1;
      if (valueCount > MAX_JSON_VALUE_COUNT || depth > MAX_JSON_DEPTH) {
        throw new ApiError(
          'invalid_request',
          `The body must have at most ${MAX_JSON_VALUE_COUNT} values in ${MAX_JSON_DEPTH} levels.`,
        );
      }
    }
  }
}

function parseJson(json: Buffer): unknown {
  assertBoundedStructure(json);
  try {
    return parseSecureJson(json);
  } catch {
    throw new ApiError('invalid_request', 'The body must be valid JSON.');
  }
}

/** Checks the request as a whole. Its rows are not validated yet. */
export function parsePushRequest(body: Buffer): PushRequest {
  const request = parseInput(pushRequestSchema, parseJson(body));
  const { schemaVersion, changes } = request;
  if (schemaVersion > SCHEMA_VERSION) {
    throw new ApiError(
      'unsupported_schema_version',
      `schemaVersion must be at most ${SCHEMA_VERSION}, received ${schemaVersion}.`,
    );
  }
  if (changes.length > MAX_PUSH_CHANGE_COUNT) {
    throw new ApiError(
      'payload_too_large',
      `changes must have at most ${MAX_PUSH_CHANGE_COUNT} items, received ${changes.length}.`,
    );
  }
  return request;
}
