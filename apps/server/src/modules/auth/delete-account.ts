import type { ServerContext } from '../../dependencies';
import { terminateBilling } from '../billing/subscriptions';

/**
 * The commit comes last. After a failure at any step the account still exists and the request can be
 * repeated, so no charge or file outlives its account.
 */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  await context.database.runLongTransaction(async (transaction) => {
    await terminateBilling(context, transaction, userId);
    await transaction.query(
      'DELETE FROM sign_in_codes WHERE email = (SELECT email FROM users WHERE id = $1)',
      [userId],
    );
    await transaction.query('DELETE FROM users WHERE id = $1', [userId]);
    await context.mediaStorage.deleteUserDirectory(userId);
  });
}
