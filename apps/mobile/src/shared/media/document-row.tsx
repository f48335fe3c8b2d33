import type { Attachment } from '@pet-records/domain/tables/tables';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useFormatter } from '../../store/hooks';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { FileImage, FileText, Pencil, Share } from '../../ui/icons';
import { HStack, layoutStyles, VStack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { openRecord } from '../navigation/routes';
import { useMediaExport } from './use-media-export';

const ICONS = { 'application/pdf': FileText, 'image/jpeg': FileImage };

interface DocumentRowProps {
  document: Attachment;
  subtitle?: string;
  /** Adds a button that opens the document's editor. */
  isEditable?: boolean;
}

/** One tap opens the file in the platform's viewer. */
export function DocumentRow({ document, subtitle, isEditable }: DocumentRowProps): ReactNode {
  const { title, mediaType } = document;
  const { formatMessage } = useFormatter();
  const colors = useColors();
  const media = { table: 'attachments', row: document } as const;
  const viewing = useMediaExport('viewFile', media, title);
  const sharing = useMediaExport('shareFile', media, title);
  return (
    <HStack style={styles.row}>
      <Touchable onPress={viewing.startExport} style={[layoutStyles.row, styles.openButton]}>
        {viewing.isRunning || sharing.isRunning ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon source={ICONS[mediaType]} color="primary" />
        )}
        <VStack style={layoutStyles.fill}>
          <Text variant="medium" color="primary" numberOfLines={3}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </VStack>
      </Touchable>
      {isEditable && (
        <IconButton
          icon={Pencil}
          label={formatMessage('documents.edit', { title })}
          color="textMuted"
          onPress={() => openRecord('attachments', document)}
        />
      )}
      <IconButton
        icon={Share}
        label={formatMessage('documents.share', { title })}
        color="textMuted"
        onPress={sharing.startExport}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -SPACING.md },
  openButton: { flex: 1, gap: SPACING.md, paddingVertical: SPACING.md },
});
