import type { MessageKey, ParameterArguments, ParameterValues } from './message-types';

/** A code with parameters, which logic returns in place of a sentence. It is serializable. */
export interface Message {
  key: MessageKey;
  parameters?: ParameterValues;
}

export function createMessage<Key extends MessageKey>(
  key: Key,
  ...[parameters]: ParameterArguments<Key>
): Message {
  return parameters ? { key, parameters } : { key };
}

/** A `Message` as a string, which is the only form that valibot and react-hook-form carry. */
export function encodeMessage<Key extends MessageKey>(
  key: Key,
  ...parameters: ParameterArguments<Key>
): string {
  return JSON.stringify(createMessage(key, ...parameters));
}

/** Reverses `encodeMessage`. Any other `text` is a default message of valibot, which is technical. */
export function decodeMessage(text: string): Message {
  return text.startsWith('{"key":')
    ? (JSON.parse(text) as Message)
    : createMessage('validation.invalid');
}

/** A failure that the user can be told about. Screens format `reason`; `message` is for logs. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
  readonly reason: Message;

  constructor(reason: Message, options?: ErrorOptions) {
    super(JSON.stringify(reason), options);
    this.reason = reason;
  }
}
