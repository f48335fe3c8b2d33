import type { ReactNode } from 'react';

import { useIsStackedLayout } from './breakpoints';
import { Icon, type IconSource } from './icon';
import { IconCircle } from './icon-circle';
import { ListRow, type ListRowProps } from './list-row';
import { type Tone, TONES } from './tokens';

interface IconRowProps extends Omit<ListRowProps, 'leading'> {
  icon: IconSource;
  tone?: Tone;
}

/** A list row that starts with an icon on a tinted circle. Large text takes the icon's room. */
export function IconRow({ icon, tone = 'info', ...rowProps }: IconRowProps): ReactNode {
  const leading = !useIsStackedLayout() && (
    <IconCircle tone={tone} padding={10}>
      <Icon source={icon} color={TONES[tone].foreground} />
    </IconCircle>
  );
  return <ListRow {...rowProps} leading={leading} />;
}
