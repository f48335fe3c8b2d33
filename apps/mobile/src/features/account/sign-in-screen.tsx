import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { goBack } from '../../shared/navigation/routes';
import { selectSession } from '../../store/account/account-selectors';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { useShowToast } from '../../ui/overlays/toast';
import { BackHeader, Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-containers';
import { SignInFlow } from './sign-in-flow';

/** Returns to the screen that opened it once the user is signed in. */
export function SignInScreen(): ReactNode {
  const { formatMessage } = useFormatter();
  const session = useAppSelector(selectSession);
  const showToast = useShowToast();
  useFocusEffect(
    useCallback(() => {
      if (!session) return;
      showToast({ message: formatMessage('account.signIn.done', { email: session.email }) });
      goBack();
    }, [formatMessage, session, showToast]),
  );

  return (
    <Screen>
      <BackHeader title={formatMessage('account.signIn.title')} onBack={goBack} />
      <ScrollContent>
        <SignInFlow />
      </ScrollContent>
    </Screen>
  );
}
