import type { ReactNode } from 'react';

import { goBack } from '../../shared/navigation/routes';
import { selectSession } from '../../store/account/account-selectors';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { BackHeader, Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-containers';
import { SectionHeading } from '../../ui/section-heading';
import { AccountPanel } from './account-panel';
import { ConflictList } from './conflict-list';
import { RejectedChangeList } from './rejected-change-list';
import { SignInFlow } from './sign-in-flow';
import { SyncPanel } from './sync-panel';

export function AccountScreen(): ReactNode {
  const { formatMessage } = useFormatter();
  const session = useAppSelector(selectSession);
  return (
    <Screen>
      <BackHeader title={formatMessage('account.title')} onBack={goBack} />
      <ScrollContent>
        <ConflictList />
        {session ? (
          <>
            <SectionHeading title={formatMessage('sync.heading')} />
            <SyncPanel />
            <RejectedChangeList />
            <SectionHeading title={formatMessage('account.heading')} />
            <AccountPanel email={session.email} />
          </>
        ) : (
          <SignInFlow />
        )}
      </ScrollContent>
    </Screen>
  );
}
