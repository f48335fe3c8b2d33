import { type ReactNode, useState } from 'react';

import { useAction } from '../../shared/actions/use-action';
import { selectAccount } from '../../store/account/account-selectors';
import { updateAccount } from '../../store/account/session';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Cloud } from '../../ui/icons';
import { VStack } from '../../ui/layout';
import { EmptyState } from '../../ui/status-views';
import { CodeForm } from './code-form';
import { EmailForm } from './email-form';

function EndedSessionBanner({ isOwnerDeleted }: { isOwnerDeleted: boolean }): ReactNode {
  const { formatMessage } = useFormatter();
  const { runAction } = useAction();
  return (
    <Banner
      tone="warning"
      message={formatMessage(
        isOwnerDeleted ? 'account.signIn.accountDeleted' : 'account.signIn.sessionExpired',
      )}
      action={{
        label: formatMessage('account.signIn.staySignedOut'),
        onPress: () => runAction(({ dispatch }) => dispatch(updateAccount({ expiredEmail: null }))),
      }}
    />
  );
}

export function SignInFlow(): ReactNode {
  const { formatMessage } = useFormatter();
  const { expiredEmail, isOwnerDeleted } = useAppSelector(selectAccount);
  const [email, setEmail] = useState(isOwnerDeleted ? '' : (expiredEmail ?? ''));
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) return <CodeForm email={email} onCancel={() => setIsCodeSent(false)} />;
  return (
    <VStack gap="md">
      {expiredEmail !== null && <EndedSessionBanner isOwnerDeleted={isOwnerDeleted} />}
      <EmptyState
        icon={Cloud}
        title={formatMessage('account.signIn.introTitle')}
        message={formatMessage('account.signIn.intro')}
      />
      <EmailForm
        initialEmail={email}
        onCodeSent={(recipient) => {
          setEmail(recipient);
          setIsCodeSent(true);
        }}
      />
    </VStack>
  );
}
