import { removeExtension } from '@pet-records/domain/media/file-names';
import { createMessage } from '@pet-records/domain/messages/message';
import { MAX_LINE_LENGTH } from '@pet-records/domain/schemas/fields';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../services/services-context';
import { useFormatter } from '../../store/hooks';
import { type DocumentDraft, parseDocumentSource } from '../../store/media/add-document';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FolderOpen, Paperclip } from '../../ui/icons';
import { VStack } from '../../ui/layout';
import { ActionStatus } from '../actions/action-status';
import { useAction } from '../actions/use-action';
import { SourceButtons } from './source-buttons';
import { useImagePicker } from './use-image-picker';
import { useTemporaryCopies } from './use-temporary-copies';

interface DocumentPickerProps {
  /** Shows one button until it is pressed. */
  isCollapsible?: boolean;
  isSaving?: boolean;
  /** Receives at least one draft. Their files are readable until this component unmounts. */
  onPick: (drafts: DocumentDraft[]) => void;
}

/** Offers files, the library and the camera, and names each file that cannot be a document. */
export function DocumentPicker({
  isCollapsible = false,
  isSaving,
  onPick,
}: DocumentPickerProps): ReactNode {
  const { files, generateId } = useServices();
  const { formatMessage } = useFormatter();
  const temporaryCopies = useTemporaryCopies();
  const [isCollapsed, setIsCollapsed] = useState(isCollapsible);
  const [rejections, setRejections] = useState<string[]>([]);
  const filePicking = useAction({
    showsErrorInline: true,
    describeError: () => createMessage('documents.pickFailed'),
  });
  const { buttons: imageButtons, failureBanner } = useImagePicker({
    allowsMultiple: true,
    permissionMessageKey: 'documents.noCamera',
    onPick: (images) =>
      acceptDrafts(
        images.map(({ id, uri }) => ({ id, title: '', source: { mediaType: 'image/jpeg', uri } })),
      ),
  });

  function acceptDrafts(drafts: DocumentDraft[], messages: string[] = []): void {
    setRejections(messages);
    if (drafts.length === 0) return;
    setIsCollapsed(isCollapsible);
    onPick(drafts);
  }

  async function pickFiles(): Promise<void> {
    const pickedFiles = await files.pickDocuments();
    for (const file of pickedFiles) temporaryCopies.add(file);
    const drafts: DocumentDraft[] = [];
    const messages: string[] = [];
    for (const file of pickedFiles) {
      const result = await parseDocumentSource(file);
      if ('source' in result) {
        const title = removeExtension(file.name).slice(0, MAX_LINE_LENGTH);
        drafts.push({ id: generateId(), title, source: result.source });
      } else {
        file.releaseCopy();
        messages.push(formatMessage(result.rejection));
      }
    }
    acceptDrafts(drafts, messages);
  }

  return (
    <VStack gap="md">
      {isCollapsed ? (
        <Button
          variant="text"
          icon={Paperclip}
          label={formatMessage('documents.attach')}
          isBusy={isSaving}
          onPress={() => setIsCollapsed(false)}
          style={styles.expandButton}
        />
      ) : (
        <SourceButtons
          isDisabled={isSaving}
          buttons={[
            {
              icon: FolderOpen,
              label: formatMessage('documents.chooseFile'),
              isBusy: filePicking.isRunning,
              onPress: () => filePicking.runAction(pickFiles),
            },
            ...imageButtons,
          ]}
        />
      )}
      {rejections.length > 0 && <Banner tone="error" message={rejections.join('\n')} />}
      <ActionStatus action={filePicking} />
      {failureBanner}
    </VStack>
  );
}

const styles = StyleSheet.create({ expandButton: { alignSelf: 'flex-start', maxWidth: '100%' } });
