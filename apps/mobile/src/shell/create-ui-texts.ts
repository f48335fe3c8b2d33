import type { Formatter } from '@pet-records/domain/formatting/formatter';

import type { UiTexts } from '../ui/ui-texts';

export function createUiTexts({ formatMessage }: Formatter): UiTexts {
  return {
    back: formatMessage('common.back'),
    cancel: formatMessage('common.cancel'),
    choose: formatMessage('common.choose'),
    clear: formatMessage('shell.controls.clear'),
    clearSearch: formatMessage('shell.controls.clearSearch'),
    close: formatMessage('common.close'),
    done: formatMessage('shell.controls.done'),
    loading: formatMessage('shell.controls.loading'),
    none: formatMessage('common.none'),
    photo: formatMessage('tables.photos.noun'),
    photos: formatMessage('tables.photos.title'),
    zoomIn: formatMessage('shell.controls.zoomIn'),
    zoomOut: formatMessage('shell.controls.zoomOut'),
    formatClearField: (label) => formatMessage('shell.controls.clearField', { label }),
    formatPhotoPosition: (number, total) =>
      formatMessage('photos.viewer.position', { number, total }),
    formatStarCount: (count) => formatMessage('shell.controls.stars', { count }),
    formatSuggestions: (label) => formatMessage('shell.controls.suggestions', { label }),
  };
}
