import type { ReactNode } from 'react';

import { useIsStackedLayout } from './breakpoints';
import { RowIcon, type RowIconProps } from './icon-circle';
import { ListRow, type ListRowProps } from './list-row';

interface IconRowProps extends RowIconProps, Omit<ListRowProps, 'leading'> {}

/** A list row that starts with an icon on a tinted circle. Large text takes the icon's room. */
export function IconRow({ icon, tone, ...rowProps }: IconRowProps): ReactNode {
  const leading = !useIsStackedLayout() && <RowIcon icon={icon} tone={tone} />;
  return <ListRow {...rowProps} leading={leading} />;
}
