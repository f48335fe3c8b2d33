import type { Photo } from '@pet-records/domain/tables/tables';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useFormatter, useInstantFormatter } from '../../store/hooks';
import { Icon, type IconSource } from '../../ui/icon';
import { ChevronLeft, ChevronRight } from '../../ui/icons';
import { HStack, layoutStyles } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface StepButtonProps {
  icon: IconSource;
  label: string;
  onPress: (() => void) | undefined;
}

function StepButton({ icon, label, onPress }: StepButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={!onPress}
      onPress={() => onPress?.()}
      style={useStyles().button}
    >
      <Icon source={icon} size={22} />
    </Touchable>
  );
}

interface ViewerFooterProps {
  photo: Photo;
  /** `undefined` at that end of the album. */
  onPrevious: StepButtonProps['onPress'];
  onNext: StepButtonProps['onPress'];
}

export function ViewerFooter({ photo, onPrevious, onNext }: ViewerFooterProps): ReactNode {
  const styles = useStyles();
  const { formatMessage } = useFormatter();
  const dateText = useInstantFormatter().formatDate(photo.takenAt);
  return (
    <HStack gap="md" style={[layoutStyles.content, styles.footer]}>
      <StepButton
        icon={ChevronLeft}
        label={formatMessage('photos.viewer.previous')}
        onPress={onPrevious}
      />
      <ScrollView
        key={photo.id}
        tabIndex={0}
        style={styles.scrollView}
        contentContainerStyle={styles.texts}
      >
        {photo.caption !== null && (
          <Text variant="medium" style={layoutStyles.centeredText}>
            {photo.caption}
          </Text>
        )}
        <Text variant="caption" color="textMuted" style={layoutStyles.centeredText}>
          {dateText}
        </Text>
      </ScrollView>
      <StepButton
        icon={ChevronRight}
        label={formatMessage('photos.viewer.next')}
        onPress={onNext}
      />
    </HStack>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Fixed, so that a longer caption scrolls and does not resize the photo after a swipe.
  footer: { height: 120, paddingVertical: SPACING.sm },
  button: { alignItems: 'center', borderRadius: RADIUS.pill, backgroundColor: colors.border },
  scrollView: { flex: 1, alignSelf: 'stretch' },
  texts: { flexGrow: 1, justifyContent: 'center' },
}));
