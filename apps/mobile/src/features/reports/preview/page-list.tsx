import type { Report } from '@pet-records/domain/reports/report-model';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormatter } from '../../../store/hooks';
import { Button } from '../../../ui/button';
import { ImageIcon } from '../../../ui/icons';
import { VirtualList } from '../../../ui/scroll-containers';
import { createStylesHook } from '../../../ui/theme';
import { CONTENT_MAX_WIDTH, SPACING } from '../../../ui/tokens';
import { ReportPage } from './report-page';

const SIDE_MARGIN = SPACING.sm;

interface PageListProps {
  report: Report;
  /** The page whose image is being made. */
  busyPageIndex: number | undefined;
  onSharePage: (pageIndex: number) => void;
}

/** The pages of the printout, each reflowed to the screen's width so that it stays legible. */
export function PageList({ report, busyPageIndex, onSharePage }: PageListProps): ReactNode {
  const styles = useStyles();
  const { formatMessage } = useFormatter();
  const { left, right } = useSafeAreaInsets();
  const width =
    Math.min(useWindowDimensions().width - left - right, CONTENT_MAX_WIDTH) - 2 * SIDE_MARGIN;
  return (
    <VirtualList
      data={report.pages}
      keyExtractor={(_blocks, index) => String(index)}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ index }) => (
        <View>
          <View style={styles.page}>
            <ReportPage
              report={report}
              pageIndex={index}
              width={width}
              margin={Math.round(width / 24)}
            />
          </View>
          <Button
            variant="text"
            icon={ImageIcon}
            label={formatMessage('reports.preview.sharePage', { number: index + 1 })}
            isBusy={index === busyPageIndex}
            onPress={() => onSharePage(index)}
            style={styles.shareButton}
          />
        </View>
      )}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  // Opaque, to cover the page that is being captured.
  list: { backgroundColor: colors.background },
  content: { paddingHorizontal: SIDE_MARGIN, paddingTop: SPACING.xs, paddingBottom: 0 },
  page: { alignSelf: 'center', boxShadow: '0 1px 4px rgba(0, 0, 0, 0.2)' },
  shareButton: { marginTop: SPACING.xs, marginBottom: SPACING.md },
}));
