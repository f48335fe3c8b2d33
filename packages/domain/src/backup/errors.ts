import { formatEnglishMessage } from '../messages/catalogs';
import { createMessage, UserFacingError } from '../messages/message';
import type { MessageKey, ParameterArguments } from '../messages/message-types';

/** A backup that cannot be written or restored. */
export class BackupError<Key extends MessageKey = MessageKey> extends UserFacingError {
  override name = 'BackupError';

  constructor(key: Key, ...parameters: ParameterArguments<Key>) {
    super(createMessage(key, ...parameters));
    this.message = formatEnglishMessage(this.reason);
  }
}
