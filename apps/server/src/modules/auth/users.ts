import { ACCOUNT_DELETED_REASON } from '@pet-records/domain/api/errors';

import { type Queryable, queryRow } from '../../database/database';
import { ApiError } from '../../http/api-error';

export function createAccountDeletedError(): ApiError {
  return new ApiError('unauthorized', 'The account was deleted.', {
    reason: ACCOUNT_DELETED_REASON,
  });
}

/** Returns the user's id. */
export async function findOrCreateUser(connection: Queryable, email: string): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    connection,
    'INSERT INTO users (email) VALUES ($1) ON CONFLICT (email) DO UPDATE SET email = $1 RETURNING id',
    [email],
  );
  return id;
}

/** Serializes all writes to one user's rows and files, until `transaction` ends. */
export async function lockUser(transaction: Queryable, userId: string): Promise<void> {
  const [user] = await transaction.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [
    userId,
  ]);
  if (!user) throw createAccountDeletedError();
}
