import type { MediaTableRow } from '@pet-records/domain/tables/media-rows';
import { createMessage } from '@pet-records/domain/messages/message';

import { ViewerUnavailableError } from '../../services/file-exchange';
import { exportMedia } from '../../store/media/export-media';
import { useAction } from '../actions/use-action';

interface MediaExport {
  /** Includes the download of a file that is not on this device. */
  isRunning: boolean;
  startExport: () => void;
}

/** Opens or shares a row's file under the name `baseName`. A toast reports a failure. */
export function useMediaExport(
  method: 'shareFile' | 'viewFile',
  media: MediaTableRow,
  baseName: string,
): MediaExport {
  const { isRunning, runAction } = useAction({
    describeError(error) {
      if (method === 'shareFile') return createMessage('documents.shareFailed');
      const isUnavailable = error instanceof ViewerUnavailableError;
      return createMessage(isUnavailable ? 'documents.viewerUnavailable' : 'documents.openFailed');
    },
  });
  return {
    isRunning,
    startExport: () => runAction(({ dispatch }) => dispatch(exportMedia(method, media, baseName))),
  };
}
