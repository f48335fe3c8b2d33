import { getDefaultItemId } from '@pet-records/domain/lookups/default-items';
import { decodeMessage } from '@pet-records/domain/messages/message';
import * as v from 'valibot';

import { createHealthForm } from '../../apps/mobile/src/features/health/editor/health-form';
import { describeEdit } from '../../apps/mobile/src/features/health/prescription/describe-edit';
import { selectRecordsByPetId } from '../../apps/mobile/src/store/pets/pet-selectors';
import { deleteRecords } from '../../apps/mobile/src/store/tables/delete-records';
import { formatter } from './row-builders';
import { launchTreatment } from './treatment-device';

/** A treatment device without its entry, which the editor then creates under the same id. */
export async function launchEmptyDevice(dateTime) {
  const device = await launchTreatment();
  const { healthEntryId: id, petId } = device.reference;
  await device.store.dispatch(deleteRecords([{ table: 'healthEntries', id, petId }]));
  device.setTime(dateTime);
  return device;
}

/** The health editor's form without its screen. Input is form values; `step` holds the first step's. */
export function openEditor(device, { isCopy = false } = {}) {
  const { store, time, reference } = device;
  const records = selectRecordsByPetId(store.getState(), reference.petId);
  const record = device.treatment?.entry;
  const savedRecord = isCopy ? undefined : record;
  const context = { ...formatter.options, ...time, pet: records.pet, records, record, savedRecord };
  context.presetTypeId = getDefaultItemId('healthType', 'Medication');
  const form = createHealthForm(time);
  const initialValues = form.getInitialValues(context);

  function parseInput({ step, ...values } = {}) {
    const steps = (values.steps ?? [step]).map((fields) => ({
      ...initialValues.steps[0],
      ...fields,
    }));
    return v.safeParse(form.createSchema(context), { ...initialValues, ...values, steps });
  }

  return {
    initialValues,
    getErrors: (input) =>
      Object.fromEntries(
        (parseInput(input).issues ?? [])
          .map((issue) => [
            v.getDotPath(issue),
            formatter.formatMessage(decodeMessage(issue.message)),
          ])
          .reverse(),
      ),
    describeInput(input) {
      const { edit } = parseInput(input).output;
      return describeEdit({ treatment: device.treatment, edit, time: device.time, formatter })
        .sentences;
    },
    async saveInput(input) {
      const { output, issues } = parseInput(input);
      if (issues) throw new v.ValiError(issues);
      const newRecord = { id: reference.healthEntryId, fields: { petId: reference.petId } };
      await store.dispatch(
        savedRecord
          ? form.updateRecord(savedRecord, output, {})
          : form.createRecords([newRecord], output),
      );
    },
  };
}
