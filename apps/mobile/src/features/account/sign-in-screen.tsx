import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { goBack } from '../../shared/navigation/routes';
import { selectSession } from '../../store/account/account-selectors';
import { useAppSelector } from '../../store/hooks';
import { useShowToast } from '../../ui/overlays/toast';
import { BackHeader, Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-containers';
import { SignInFlow } from './sign-in-flow';

/** Returns to the screen that opened it once the user is signed in. */
export function SignInScreen(): ReactNode {
  const session = useAppSelector(selectSession);
  const showToast = useShowToast();
  useFocusEffect(
    useCallback(() => {
      if (!session) return;
      showToast({ message: `Signed in as ${session.email}` });
      goBack();
    }, [session, showToast]),
  );

  return (
    <Screen>
      <BackHeader title="Sign in" onBack={goBack} />
      <ScrollContent>
        <SignInFlow />
      </ScrollContent>
    </Screen>
  );
}
