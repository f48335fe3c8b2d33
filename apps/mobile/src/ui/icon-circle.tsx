import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useBackgroundStyles } from './color-styles';
import { Box } from './host/host-components';
import { Icon, type IconSource } from './icon';
import { RADIUS, type Tone, TONES } from './tokens';

export function IconCircle({
  tone,
  padding,
  children,
}: PropsWithChildren<{ tone: Tone; padding?: number }>): ReactNode {
  const backgroundStyle = useBackgroundStyles()[TONES[tone].background];
  return (
    <Box style={[styles.circle, backgroundStyle, padding !== undefined && { padding }]}>
      {children}
    </Box>
  );
}

export interface RowIconProps {
  icon: IconSource;
  tone?: Tone;
}

/** The icon on a tinted circle at the start of a list row. */
export function RowIcon({ icon, tone = 'info' }: RowIconProps): ReactNode {
  return (
    <IconCircle tone={tone}>
      <Icon source={icon} color={TONES[tone].foreground} />
    </IconCircle>
  );
}

const styles = StyleSheet.create({ circle: { padding: 10, borderRadius: RADIUS.pill } });
