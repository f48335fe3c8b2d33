import type { PropsWithChildren, ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useFormatter } from '../../store/hooks';
import { Banner, type LabeledAction } from '../../ui/banner';
import { useIsStackedLayout } from '../../ui/breakpoints';
import { Button } from '../../ui/button';
import { HStack, layoutStyles, VStack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-containers';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useFontScale } from '../../ui/use-font-scale';
import { ActionStatus } from '../actions/action-status';
import { goBack } from '../navigation/routes';
import type { ValidatedForm } from './use-validated-form';

interface EditorLayoutProps<Values extends FieldValues, Fields> {
  title: string;
  subtitle?: string;
  form: ValidatedForm<Values, Fields>;
  /** Shown with the form's `submitError`, as the way to resolve it. */
  errorAction?: LabeledAction;
}

/** An estimate in points. Measuring would show one frame with the wrong layout. */
const AVERAGE_CHARACTER_WIDTH = 9.5;
/** The header's margins and gaps, and the padding of the Save button. */
const HEADER_SPACING_WIDTH = 4 * SPACING.lg + 2 * SPACING.sm;

/** Whether the longest word of `title` would break between buttons with `buttonLabels`. */
function useIsTitleTooWide(title: string, buttonLabels: string[]): boolean {
  const maxWordLength = Math.max(...title.split(' ').map((word) => word.length));
  const characterCount = buttonLabels.join('').length + maxWordLength;
  const textWidth = characterCount * AVERAGE_CHARACTER_WIDTH * useFontScale();
  return textWidth + HEADER_SPACING_WIDTH > useWindowDimensions().width;
}

export function EditorLayout<Values extends FieldValues, Fields>({
  title,
  subtitle,
  form: { control, formState, submitForm, submitError, submitProgress },
  errorAction,
  children,
}: PropsWithChildren<EditorLayoutProps<Values, Fields>>): ReactNode {
  const { formatMessage } = useFormatter();
  const { errors, isSubmitting } = useFormState({ control });
  // An invalid field can be scrolled out of view, so the fixed header reports it too.
  const hasInvalidField = Object.keys(errors).length > 0;
  const errorMessage = hasInvalidField ? formatMessage('editor.invalidFields') : submitError;
  const cancelLabel = formatMessage('common.cancel');
  const saveLabel = formatMessage('common.save');
  const isTitleTooWide = useIsTitleTooWide(title, [cancelLabel, saveLabel]);
  const isStacked = useIsStackedLayout() || isTitleTooWide;
  const heading = (
    <>
      <Text variant="heading" headingLevel={1} style={layoutStyles.centeredText}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          style={layoutStyles.centeredText}
        >
          {subtitle}
        </Text>
      )}
    </>
  );
  return (
    <Screen>
      <VStack gap="sm" style={[layoutStyles.content, styles.header]}>
        <HStack gap="sm">
          <Button variant="text" label={cancelLabel} onPress={goBack} />
          <VStack style={layoutStyles.fill}>{!isStacked && heading}</VStack>
          <Button label={saveLabel} isDisabled={isSubmitting} onPress={submitForm} />
        </HStack>
        <ActionStatus action={{ isRunning: isSubmitting, progress: submitProgress }} />
        {errorMessage !== null && (
          <Banner
            tone="error"
            message={errorMessage}
            action={hasInvalidField ? undefined : errorAction}
          />
        )}
      </VStack>
      <ScrollContent gap="lg">
        {isStacked && <VStack>{heading}</VStack>}
        {/* `useForm` renders again before the first paint, so the fields skip its first render. */}
        {formState.isReady && children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: SPACING.md } });
