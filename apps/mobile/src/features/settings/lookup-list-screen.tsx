import type { LookupItem } from '@pet-records/domain/tables/tables';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useAction } from '../../shared/actions/use-action';
import { AddLookupForm } from '../../shared/lookups/add-lookup-form';
import { NotFoundScreen } from '../../shared/navigation/not-found-screen';
import { goBack } from '../../shared/navigation/routes';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { removeLookupItem, restoreLookupItem } from '../../store/lookups/edit-lookup-items';
import { selectLookupOptions } from '../../store/lookups/lookup-selectors';
import { FloatingButton, IconButton } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { Pencil, Plus, Trash } from '../../ui/icons';
import { HStack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/overlays/sheet';
import { useShowToast } from '../../ui/overlays/toast';
import { BackHeader, Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/status-views';
import { LOOKUP_LISTS, type LookupList } from './lookup-lists';
import { RenameLookupSheet } from './rename-lookup-sheet';

function LookupRow({ item, onRename }: { item: LookupItem; onRename: () => void }): ReactNode {
  const { formatMessage } = useFormatter();
  const { runAction } = useAction();
  const showToast = useShowToast();
  const { label } = item;

  function removeItem(): void {
    runAction(async ({ dispatch }) => {
      const isRemoved = await dispatch(removeLookupItem(item));
      if (!isRemoved) return showToast({ message: formatMessage('lists.editor.lastSpecies') });
      showToast({
        message: formatMessage('lists.editor.removed', { label }),
        action: {
          label: formatMessage('common.undo'),
          onPress: () => runAction(() => dispatch(restoreLookupItem(item))),
        },
      });
    });
  }

  return (
    <ListRow
      title={label}
      trailing={
        <HStack>
          <IconButton
            icon={Pencil}
            color="textMuted"
            label={formatMessage('lists.editor.rename', { label })}
            onPress={onRename}
          />
          <IconButton
            icon={Trash}
            color="textMuted"
            label={formatMessage('lists.editor.remove', { label })}
            onPress={removeItem}
          />
        </HStack>
      }
    />
  );
}

function LookupListEditor({ kind, icon }: LookupList): ReactNode {
  const { formatMessage } = useFormatter();
  const showToast = useShowToast();
  const items = useAppSelector((state) => selectLookupOptions(state, kind));
  const [isAdding, setIsAdding] = useState(false);
  const [renamedItem, setRenamedItem] = useState<LookupItem>();
  const title = formatMessage(`lists.titles.${kind}`);
  const content = kind === 'group' ? 'groups' : 'types';

  function handleAdded(id: string, label: string): void {
    setIsAdding(false);
    // `items` is the list from before the write.
    const existingItem = items.find((item) => item.id === id);
    showToast({
      message: existingItem
        ? formatMessage('lists.editor.alreadyListed', { label: existingItem.label })
        : formatMessage('lists.editor.added', { label }),
    });
  }

  return (
    <Screen>
      <BackHeader title={title} onBack={goBack} />
      <CardList
        data={items}
        initialNumToRender={16}
        renderRow={(item) => <LookupRow item={item} onRename={() => setRenamedItem(item)} />}
        ListEmptyComponent={
          <EmptyState
            icon={icon}
            title={formatMessage(`lists.empty.${content}.title`)}
            message={formatMessage(`lists.empty.${content}.message`)}
          />
        }
      />
      <FloatingButton
        icon={Plus}
        label={formatMessage('common.add')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <Sheet title={title} onClose={() => setIsAdding(false)}>
          <AddLookupForm kind={kind} autoFocus onAdded={handleAdded} />
        </Sheet>
      )}
      {renamedItem && (
        <RenameLookupSheet item={renamedItem} onClose={() => setRenamedItem(undefined)} />
      )}
    </Screen>
  );
}

export function LookupListScreen(): ReactNode {
  const { kind } = useLocalSearchParams<{ kind: string }>();
  const list = LOOKUP_LISTS.find((candidate) => candidate.kind === kind);
  return list ? <LookupListEditor {...list} /> : <NotFoundScreen />;
}
