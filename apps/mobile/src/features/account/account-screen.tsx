import type { ReactNode } from 'react';

import { goBack } from '../../shared/navigation/routes';
import { selectSession } from '../../store/account/account-selectors';
import { useAppSelector } from '../../store/hooks';
import { BackHeader, Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-containers';
import { SectionHeading } from '../../ui/section-heading';
import { AccountPanel } from './account-panel';
import { RefusalList } from './refusal-list';
import { SignInFlow } from './sign-in-flow';
import { SyncPanel } from './sync-panel';

export function AccountScreen(): ReactNode {
  const session = useAppSelector(selectSession);
  return (
    <Screen>
      <BackHeader title="Account & Sync" onBack={goBack} />
      <ScrollContent>
        {session ? (
          <>
            <SectionHeading title="Sync" />
            <SyncPanel />
            <RefusalList />
            <SectionHeading title="Account" />
            <AccountPanel email={session.email} />
          </>
        ) : (
          <SignInFlow />
        )}
      </ScrollContent>
    </Screen>
  );
}
