import { createMessage } from '@pet-records/domain/messages/message';
import type { ImportPlan } from '@pet-records/domain/spreadsheets/planning/import-plan';
import { useState } from 'react';

import { useServices } from '../../services/services-context';
import { type Action, useAction } from '../../shared/actions/use-action';
import { useFormatter } from '../../store/hooks';
import type { ImportChoices } from '../../store/spreadsheets/analyze-sheets';
import {
  type ImportSource,
  openImportSource,
  readPickedFile,
} from '../../store/spreadsheets/import-source';
import { type ImportPreview, previewImport } from '../../store/spreadsheets/preview-import';
import { saveImport, undoImport } from '../../store/spreadsheets/save-import';
import { useShowToast } from '../../ui/overlays/toast';

export interface ImportFlow {
  /** It lags behind `choices` until `previewAction` has succeeded. */
  preview: ImportPreview | undefined;
  choices: ImportChoices;
  /** What the last import wrote, until it is undone or another preview starts. */
  savedPlan: ImportPlan | undefined;
  previewAction: Action;
  /** Saves an import, or undoes it. */
  writeAction: Action;
  chooseFile: () => void;
  changeChoices: (changes: ImportChoices) => void;
  /** Drops the choices, which were made for another sheet. */
  changeSheet: (sheetIndex: ImportChoices['sheetIndex']) => void;
  changeEncoding: (encoding: string) => void;
  saveRows: () => void;
  undoSave: () => void;
}

export function useImport(): ImportFlow {
  const { formatMessage } = useFormatter();
  const { files } = useServices();
  const showToast = useShowToast();
  const [{ preview, savedPlan }, setStage] = useState<
    Partial<Pick<ImportFlow, 'preview' | 'savedPlan'>>
  >({});
  const [pendingChoices, setPendingChoices] = useState<ImportChoices>();
  const previewAction = useAction({
    describeError: () => createMessage('spreadsheets.import.readFailed'),
    showsErrorInline: true,
    isCancelable: true,
  });
  const writeAction = useAction({
    describeError: () => (savedPlan ? undefined : createMessage('spreadsheets.import.saveFailed')),
    showsErrorInline: true,
  });
  // After a canceled or failed change, the controls return to the choices of the preview.
  const choices = (previewAction.isRunning ? pendingChoices : undefined) ?? preview?.choices ?? {};

  function startPreview(nextChoices: ImportChoices, encoding?: string): void {
    if (!preview || writeAction.isRunning) return;
    setPendingChoices(nextChoices);
    previewAction.runAction(async ({ dispatch, reportProgressAndYield }) => {
      const source: ImportSource = encoding
        ? await dispatch(openImportSource(preview.source.file, encoding, reportProgressAndYield))
        : preview.source;
      setStage({
        preview: await dispatch(previewImport(source, nextChoices, reportProgressAndYield)),
      });
    });
  }

  return {
    preview,
    choices,
    savedPlan,
    previewAction,
    writeAction,
    changeChoices: (changes) => startPreview({ ...choices, ...changes }),
    changeSheet: (sheetIndex) => startPreview({ sheetIndex }),
    changeEncoding: (encoding) => startPreview(choices, encoding),
    chooseFile() {
      if (writeAction.isRunning) return;
      setPendingChoices(undefined);
      previewAction.runAction(async ({ dispatch, reportProgressAndYield }) => {
        const pickedFile = await files.pickFile();
        if (!pickedFile) return;
        const file = await readPickedFile(pickedFile);
        const source = await dispatch(openImportSource(file, undefined, reportProgressAndYield));
        setStage({ preview: await dispatch(previewImport(source, {}, reportProgressAndYield)) });
      });
    },
    saveRows() {
      if (!preview) return;
      writeAction.runAction(async ({ dispatch, reportProgressAndYield }) =>
        setStage({
          preview,
          savedPlan: await dispatch(saveImport(preview, reportProgressAndYield)),
        }),
      );
    },
    undoSave() {
      if (!preview || !savedPlan) return;
      writeAction.runAction(async ({ dispatch, reportProgressAndYield }) => {
        await dispatch(undoImport(savedPlan, reportProgressAndYield));
        setStage({ preview });
        showToast({ message: formatMessage('spreadsheets.import.undone') });
      });
    },
  };
}
