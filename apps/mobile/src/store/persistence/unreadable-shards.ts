import type { Account } from '../account/account-schema';
import { selectAccount } from '../account/account-selectors';
import { unreadableShardsFound } from './storage-slice';
import type { Writer } from './write-queue';

type ShardRecovery = Account['shardRecovery'];

function listUnrecoveredKeys(shardRecovery: ShardRecovery): string[] {
  return Object.keys(shardRecovery).filter((key) => shardRecovery[key] !== 'recovered');
}

/** Records the shards that loading could not read. A new one makes the next pull start over. */
export async function registerUnreadableShards(
  writer: Writer,
  keys: readonly string[],
): Promise<void> {
  const { shardRecovery: previousRecovery, lastSyncedAt } = selectAccount(writer.getState());
  const initialStatus = lastSyncedAt === null ? 'neverSynced' : 'awaitingPull';
  const shardRecovery: ShardRecovery = Object.fromEntries(
    keys.map((key) => [key, previousRecovery[key] ?? initialStatus]),
  );
  if (keys.some((key) => !(key in previousRecovery))) {
    await writer.writeDocument('account', { shardRecovery, pullCursor: null });
  } else if (keys.length < Object.keys(previousRecovery).length) {
    await writer.writeDocument('account', { shardRecovery });
  }
  writer.dispatch(unreadableShardsFound(listUnrecoveredKeys(shardRecovery)));
}

/** Must follow a complete pull. The shards stay untouched, since one can hold an unsent edit. */
export async function markShardsRecovered(writer: Writer): Promise<void> {
  const entries = Object.entries(selectAccount(writer.getState()).shardRecovery);
  if (!entries.some(([, status]) => status === 'awaitingPull')) return;
  const shardRecovery: ShardRecovery = Object.fromEntries(
    entries.map(([key, status]) => [key, status === 'awaitingPull' ? 'recovered' : status]),
  );
  await writer.writeDocument('account', { shardRecovery });
  writer.dispatch(unreadableShardsFound(listUnrecoveredKeys(shardRecovery)));
}
