import type { Pet } from '@pet-records/domain/tables/tables';
import type { ReactNode } from 'react';

import { cancelUnconfirmedDeletion } from '../../store/account/unconfirmed-deletions';
import { useFormatter } from '../../store/hooks';
import { deletePet } from '../../store/pets/delete-pet';
import { Banner } from '../../ui/banner';
import { useChoice } from '../../ui/overlays/confirm';
import { useAction } from '../actions/use-action';

export function UnconfirmedDeletionBanner({ pet: { id, name } }: { pet: Pet }): ReactNode {
  const { formatMessage } = useFormatter();
  const requestChoice = useChoice();
  const { runAction } = useAction();

  function reviewDeletion(): void {
    runAction(async ({ dispatch }) => {
      const isConfirmed = await requestChoice({
        title: formatMessage('account.unconfirmedDeletion.title', { name }),
        message: formatMessage('account.unconfirmedDeletion.detail'),
        cancelLabel: formatMessage('common.notNow'),
        choices: [
          { value: false, label: formatMessage('account.unconfirmedDeletion.keep', { name }) },
          {
            value: true,
            label: formatMessage('account.unconfirmedDeletion.confirm'),
            variant: 'destructive',
          },
        ],
      });
      if (isConfirmed === undefined) return;
      await dispatch(isConfirmed ? deletePet(id) : cancelUnconfirmedDeletion(id));
    });
  }

  return (
    <Banner
      tone="warning"
      message={formatMessage('account.unconfirmedDeletion.message', { name })}
      action={{
        label: formatMessage('account.unconfirmedDeletion.review'),
        onPress: reviewDeletion,
      }}
    />
  );
}
