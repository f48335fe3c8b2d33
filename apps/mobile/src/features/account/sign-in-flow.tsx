import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@pet-records/domain/api/auth';
import Cloud from 'lucide-react-native/icons/cloud';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactNode, useState } from 'react';

import { selectAccount } from '../../store/account/account-selectors';
import { useAppSelector } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { VStack } from '../../ui/layout';
import { EmptyState } from '../../ui/status-views';
import { CodeForm } from './code-form';
import { EmailForm } from './email-form';

export function SignInFlow(): ReactNode {
  const { expiredEmail } = useAppSelector(selectAccount);
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) {
    return (
      <VStack gap="md">
        <EmptyState
          icon={Mail}
          title="Check your email"
          message={`We sent a ${SIGN_IN_CODE_LENGTH}-digit code to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
        />
        <CodeForm email={email} onCancel={() => setIsCodeSent(false)} />
      </VStack>
    );
  }
  return (
    <VStack gap="md">
      {expiredEmail !== null && (
        <Banner
          tone="warning"
          message="You’ve been signed out. Your records are safe on this device. Sign in again to keep syncing."
        />
      )}
      <EmptyState
        icon={Cloud}
        title="Your pets on every device"
        message="Your account holds your subscription and keeps your devices in sync. New or returning, just enter your email and we’ll send you a code."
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
