import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@pet-records/domain/api/auth';
import type { Language } from '@pet-records/domain/messages/languages';

import { loadMessageFormatter } from '../../http/language';
import type { MailMessage } from './mailer';

export async function createSignInMail(
  email: string,
  code: string,
  language: Language,
): Promise<MailMessage> {
  const formatMessage = await loadMessageFormatter(language);
  return {
    to: email,
    subject: formatMessage('server.signInMail.subject'),
    text: [
      formatMessage('server.signInMail.code', { code }),
      formatMessage('server.signInMail.lifetime', { count: SIGN_IN_CODE_LIFETIME_MINUTES }),
      formatMessage('server.signInMail.unrequested'),
    ].join('\n\n'),
  };
}
