import { useState } from 'react';

import { useServices } from '../../services/services-context';
import { type Task, useTask } from '../../shared/actions/use-task';
import { useAppDispatch, useFormatter } from '../../store/hooks';
import {
  type ImportChoices,
  type ImportPreview,
  previewImport,
  readCsvFile,
  saveImport,
} from '../../store/spreadsheets/import-csv';

export interface ImportFlow {
  /** It lags behind `choices` until `previewTask` has succeeded. */
  preview: ImportPreview | undefined;
  choices: ImportChoices;
  /** The outcome of the last import, such as "Imported 12 weights". */
  resultText: string | undefined;
  previewTask: Task;
  saveTask: Task;
  chooseFile: () => void;
  changeChoices: (changes: ImportChoices) => void;
  saveRows: () => void;
}

export function useImport(): ImportFlow {
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const { files } = useServices();
  const [preview, setPreview] = useState<ImportPreview>();
  const [choices, setChoices] = useState<ImportChoices>({});
  const [resultText, setResultText] = useState<string>();
  const previewTask = useTask({
    failureMessage: 'Couldn’t read this file. Copy it to this device, then try again.',
    isCancelable: true,
  });
  const saveTask = useTask({
    failureMessage:
      'Couldn’t save every row. Check that this device has free storage, then try again. No row is saved twice.',
    isCancelable: false,
  });
  // After a canceled or failed change, the controls return to the choices of the preview.
  const currentChoices = previewTask.isRunning || !preview ? choices : preview.choices;

  return {
    preview,
    choices: currentChoices,
    resultText,
    previewTask,
    saveTask,
    chooseFile() {
      if (saveTask.isRunning) return;
      setChoices(currentChoices);
      previewTask.startRun(async (reportProgressAndYield) => {
        const file = await files.pickFile();
        if (!file) return;
        setResultText(undefined);
        setPreview(
          await dispatch(previewImport(await readCsvFile(file), {}, reportProgressAndYield)),
        );
      });
    },
    changeChoices(changes) {
      if (!preview || saveTask.isRunning) return;
      const nextChoices = { ...currentChoices, ...changes };
      setChoices(nextChoices);
      previewTask.startRun(async (reportProgressAndYield) =>
        setPreview(await dispatch(previewImport(preview, nextChoices, reportProgressAndYield))),
      );
    },
    saveRows() {
      if (!preview) return;
      saveTask.startRun(async (reportProgressAndYield) => {
        const addedCount = await dispatch(saveImport(preview, reportProgressAndYield));
        setResultText(
          `Imported ${formatter.formatMessage(`tables.${preview.parsed.table}.count`, { count: addedCount })}`,
        );
        setPreview(undefined);
      });
    },
  };
}
