import { sessionResponseSchema } from '@pet-records/domain/api/auth';
import { allowNull, instantSchema } from '@pet-records/domain/schemas/fields';
import * as v from 'valibot';

export const accountSchema = v.object({
  /** The signed-in user. The token is in `TokenStorage`. */
  session: allowNull(sessionResponseSchema),
  /** The address of a session that the server refused, until the next sign-in. */
  expiredEmail: allowNull(v.string()),
  /** The user whose account the rows on this device were last synced with. */
  syncedUser: allowNull(sessionResponseSchema),
  /** Every change up to this server cursor is stored. */
  pullCursor: allowNull(instantSchema),
  lastSyncedAt: allowNull(instantSchema),
});

export type Account = v.InferOutput<typeof accountSchema>;
