import { userSchema } from '@pet-records/domain/api/auth';
import { allowNull, idSchema, instantSchema } from '@pet-records/domain/schemas/fields';
import * as v from 'valibot';

export const accountSchema = v.object({
  /** The signed-in user. The token is in `TokenStorage`. */
  session: allowNull(userSchema),
  /** The address of a session that the server ended, until the user signs in or dismisses it. */
  expiredEmail: allowNull(v.string()),
  /** The account that the rows on this device belong to. It outlasts the session and the account. */
  owner: allowNull(userSchema),
  isOwnerDeleted: v.optional(v.boolean(), false),
  /** Someone has signed in and out under format 1, which did not record who. */
  isOwnerUnknown: v.optional(v.boolean(), false),
  /** Set while the rows are being removed from the device, so that a launch completes it. */
  isRemovalPending: v.optional(v.boolean(), false),
  /** Pets that were deleted while signed out. */
  unconfirmedDeletionIds: v.optional(v.array(idSchema), []),
  /** By the key of each unreadable shard, whether a pull has replaced its rows. */
  shardRecovery: v.optional(
    v.record(v.string(), v.picklist(['neverSynced', 'awaitingPull', 'recovered'])),
    {},
  ),
  /** Every change up to this server cursor is stored. */
  pullCursor: allowNull(instantSchema),
  /** The latest state of the account that the server has reported. */
  checkpoint: allowNull(v.string()),
  /** The time of the last complete pull. */
  lastSyncedAt: allowNull(instantSchema),
});

export type Account = v.InferOutput<typeof accountSchema>;

export const NO_ACCOUNT: Account = v.parse(accountSchema, {});
