import {
  formatDueDate,
  formatGivenDate,
  formatVaccinationStatus,
} from '@pet-records/domain/vaccinations/vaccination-text';
import type { Vaccination, VaccinationStatus } from '@pet-records/domain/vaccinations/vaccinations';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DocumentRow } from '../../shared/media/document-row';
import { openTreatment } from '../../shared/treatments/open-treatment';
import { useFormatter } from '../../store/hooks';
import { Button } from '../../ui/button';
import { CardRows } from '../../ui/card';
import type { IconSource } from '../../ui/icon';
import { IconRow } from '../../ui/icon-row';
import { Shield, ShieldAlert, ShieldCheck } from '../../ui/icons';
import { HStack, layoutStyles } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING, type Tone, TONES } from '../../ui/tokens';

/** Only a vaccine that is up to date has a check mark. */
export const STATUS_APPEARANCES: Record<VaccinationStatus, { icon: IconSource; tone: Tone }> = {
  overdue: { icon: ShieldAlert, tone: 'error' },
  upToDate: { icon: ShieldCheck, tone: 'info' },
  unknown: { icon: ShieldAlert, tone: 'warning' },
  planned: { icon: Shield, tone: 'neutral' },
  given: { icon: Shield, tone: 'neutral' },
  lapsed: { icon: ShieldAlert, tone: 'warning' },
  notGiven: { icon: Shield, tone: 'neutral' },
};

interface VaccinationCardProps {
  vaccination: Vaccination;
  onAddDate: () => void;
}

export function VaccinationCard({ vaccination, onAddDate }: VaccinationCardProps): ReactNode {
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const colors = useColors();
  const { name, status, treatment, certificates } = vaccination;
  const { foreground, background } = TONES[STATUS_APPEARANCES[status].tone];
  const statusText = formatVaccinationStatus(vaccination, formatter);
  const givenText = formatGivenDate(vaccination, formatter);
  const dueText = status === 'unknown' ? statusText : formatDueDate(vaccination, formatter);
  return (
    <CardRows>
      <HStack style={layoutStyles.wrap}>
        <View style={styles.summary}>
          <IconRow
            {...STATUS_APPEARANCES[status]}
            title={name}
            subtitle={
              <>
                {givenText}
                {givenText && dueText && '\n'}
                <Text variant="caption" color={status === 'overdue' ? 'error' : 'textMuted'}>
                  {dueText}
                </Text>
              </>
            }
            onPress={() => openTreatment(treatment)}
          />
        </View>
        <View style={styles.status}>
          {status === 'unknown' ? (
            <Button
              variant="text"
              label={formatMessage('vaccinations.addDate')}
              accessibilityLabel={formatMessage('vaccinations.addDateFor', { name })}
              onPress={onAddDate}
            />
          ) : (
            <View style={[styles.badge, { backgroundColor: colors[background] }]}>
              <Text variant="label" color={foreground}>
                {statusText}
              </Text>
            </View>
          )}
        </View>
      </HStack>
      {certificates.map((document) => (
        <DocumentRow key={document.id} document={document} />
      ))}
    </CardRows>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 210 },
  status: { maxWidth: '100%', marginLeft: 'auto', paddingVertical: SPACING.sm },
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADIUS.small },
});
