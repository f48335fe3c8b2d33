import { v5 as createUuidV5 } from 'uuid';

/** Part of the stored format: default lookup items and health logs have ids in this namespace. */
const ID_NAMESPACE = '6f1d3c52-8a47-4e0b-9d36-5b7e2a90c4f1';

/** A UUID v5 that is the same for the same `parts` on every device. */
export function deriveId(...parts: string[]): string {
  return createUuidV5(parts.join('/'), ID_NAMESPACE);
}
