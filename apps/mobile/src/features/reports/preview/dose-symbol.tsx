import { DOSE_SYMBOLS, type DoseSymbolName } from '@pet-records/domain/reports/dose-symbols';
import type { DoseCell } from '@pet-records/domain/reports/report-model';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from '../../../ui/icon';
import { Minus, Square, SquareCheck, X } from '../../../ui/icons';

const ICONS: Record<DoseSymbolName, IconSource> = {
  emptyBox: Square,
  checkedBox: SquareCheck,
  cross: X,
  dash: Minus,
};

export function DoseSymbol({ doseState, label }: DoseCell): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={styles.symbol}>
      <Icon source={ICONS[DOSE_SYMBOLS[doseState]]} color="textMuted" />
    </View>
  );
}

const styles = StyleSheet.create({ symbol: { alignSelf: 'center' } });
