import type { LookupItem } from '@pet-records/domain/tables/tables';
import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { AddLookupForm } from '../../shared/lookups/add-lookup-form';
import { goBack } from '../../shared/navigation/routes';
import { NotFoundScreen } from '../../shared/navigation/not-found-screen';
import { useRunCommand } from '../../shared/actions/use-run-command';
import { useAppSelector } from '../../store/hooks';
import { removeLookupItem, restoreLookupItem } from '../../store/lookups/edit-lookup-items';
import { selectLookupOptions } from '../../store/lookups/lookup-selectors';
import { FloatingButton, IconButton } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { HStack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/overlays/sheet';
import { useShowToast } from '../../ui/overlays/toast';
import { BackHeader, Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/status-views';
import { LOOKUP_LISTS, type LookupList } from './lookup-lists';
import { RenameLookupSheet } from './rename-lookup-sheet';

function LookupRow({ item, onRename }: { item: LookupItem; onRename: () => void }): ReactNode {
  const runCommand = useRunCommand();
  const showToast = useShowToast();

  function reportRemoval(isRemoved: boolean): void {
    if (!isRemoved) {
      return showToast({
        message: 'Every pet needs a species. Add another before removing this one.',
      });
    }
    const action = { label: 'Undo', onPress: () => runCommand(restoreLookupItem(item)) };
    showToast({ message: `${item.label} removed`, action });
  }

  return (
    <ListRow
      title={item.label}
      trailing={
        <HStack>
          <IconButton
            icon={Pencil}
            color="textMuted"
            label={`Rename ${item.label}`}
            onPress={onRename}
          />
          <IconButton
            icon={Trash}
            color="textMuted"
            label={`Remove ${item.label}`}
            onPress={() => runCommand(removeLookupItem(item), reportRemoval)}
          />
        </HStack>
      }
    />
  );
}

function LookupListEditor({ kind, title, icon }: LookupList): ReactNode {
  const showToast = useShowToast();
  const items = useAppSelector((state) => selectLookupOptions(state, kind));
  const [isAdding, setIsAdding] = useState(false);
  const [renamedItem, setRenamedItem] = useState<LookupItem>();

  function handleAdded(id: string, label: string): void {
    setIsAdding(false);
    // `items` is the list from before the write.
    const existingItem = items.find((item) => item.id === id);
    showToast({
      message: existingItem ? `${existingItem.label} is already in the list` : `${label} added`,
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
            title={`No ${title.toLowerCase()} yet`}
            message={
              kind === 'group'
                ? 'Groups such as Indoor or Fosters let you filter and arrange your pets.'
                : 'Add one to choose it in your records.'
            }
          />
        }
      />
      <FloatingButton icon={Plus} label="Add" onPress={() => setIsAdding(true)} />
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
