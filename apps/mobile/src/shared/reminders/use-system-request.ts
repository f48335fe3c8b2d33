import { createMessage } from '@pet-records/domain/messages/message';

import { type Action, useAction } from '../actions/use-action';

/**
 * Returns a function that runs a request to the notification system, and reports its failure. Each
 * call replaces the previous one, since a browser may never answer a permission request.
 */
export function useSystemRequest(): Action['runAction'] {
  return useAction({
    describeError: () => createMessage('reminders.requestFailed'),
    isCancelable: true,
  }).runAction;
}
