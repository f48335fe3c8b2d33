import { createLocalTime } from '@pet-records/domain/calendar/local-time';
import { formatFileName } from '@pet-records/domain/media/file-names';

import type { AppThunk } from '../create-store';
import { selectTimeZone } from '../household/household-settings';
import { enqueueWrite } from '../persistence/write-queue';
import { selectFormatter } from '../settings/settings';
import { selectCalendarHousehold } from '../spreadsheets/household';
import { ignoreProgress, runIncrementalTask } from '../tasks/time-slicer';

export function shareCalendar(reportProgressAndYield = ignoreProgress): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { exportCalendar } = await import('@pet-records/domain/icalendar/export-calendar');
    const state = getState();
    const formatter = selectFormatter(state);
    // The store's time changes once a minute, and two exports in one minute need different versions.
    const time = createLocalTime(services.clock.getEpochMs(), selectTimeZone(state));
    const { text, exportedStarts } = await runIncrementalTask(
      exportCalendar(selectCalendarHousehold(state), {
        ...state.documents.calendar,
        formatter,
        time,
      }),
      'spreadsheets.progress.collecting',
      reportProgressAndYield,
    );
    await dispatch(
      enqueueWrite(({ writeDocument }) => writeDocument('calendar', { exportedStarts })),
    );
    const baseName = formatter.formatMessage('spreadsheets.export.calendarName', {
      date: time.today,
    });
    const file = { name: formatFileName(baseName, 'ics'), mimeType: 'text/calendar' };
    await services.files.shareFile(file, (writeChunk) => writeChunk(text));
  };
}
