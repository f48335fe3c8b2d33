import type { PropsWithChildren, ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Banner } from '../../ui/banner';
import { useIsStackedLayout } from '../../ui/breakpoints';
import { Button } from '../../ui/button';
import { HStack, layoutStyles, VStack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-containers';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import type { ValidatedForm } from './use-validated-form';
import { goBack } from '../navigation/routes';

interface EditorLayoutProps<Values extends FieldValues, Fields> {
  title: string;
  subtitle?: string;
  form: ValidatedForm<Values, Fields>;
}

export function EditorLayout<Values extends FieldValues, Fields>({
  title,
  subtitle,
  form: { control, submitForm, submitError },
  children,
}: PropsWithChildren<EditorLayoutProps<Values, Fields>>): ReactNode {
  const { errors, isSubmitting } = useFormState({ control });
  // An invalid field can be scrolled out of view, so the fixed header reports it too.
  const hasInvalidField = Object.keys(errors).length > 0;
  const errorMessage = hasInvalidField ? 'Not saved yet. Check the marked fields.' : submitError;
  const isStacked = useIsStackedLayout();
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
          <Button variant="text" label="Cancel" onPress={goBack} />
          <VStack style={layoutStyles.fill}>{!isStacked && heading}</VStack>
          <Button label="Save" isDisabled={isSubmitting} onPress={submitForm} />
        </HStack>
        {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
      </VStack>
      <ScrollContent gap="lg">
        {isStacked && <VStack>{heading}</VStack>}
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: SPACING.md } });
