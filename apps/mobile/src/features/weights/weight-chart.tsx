import type { Annotation } from '@pet-records/domain/charts/chart-model';
import type { Formatter } from '@pet-records/domain/formatting/formatter';
import { joinParts } from '@pet-records/domain/formatting/text';
import type { Pet, Weight } from '@pet-records/domain/tables/tables';
import { createWeightSeries } from '@pet-records/domain/weights/weight-series';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';

import { SelectableChart, usePointSelection } from '../../shared/charts/selectable-chart';
import { useTreatmentChanges } from '../../shared/charts/use-treatment-changes';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectPet } from '../../store/pets/pet-selectors';

/** The series outlives its component, so that a return to the tab reads no weight again. */
const getWeightSeries = weakMapMemoize(
  (
    weights: readonly Weight[],
    treatmentChanges: readonly Annotation[],
    formatter: Formatter,
    weightUnit?: Pet['weightUnit'],
  ) => createWeightSeries(weights, formatter, { weightUnit, treatmentChanges }),
);

/** `weights` are those of one pet, newest first. */
export function WeightChart({ weights }: { weights: readonly Weight[] }): ReactNode {
  const formatter = useFormatter();
  const petId = weights[0]?.petId ?? '';
  const weightUnit = useAppSelector((state) => selectPet(state, petId)?.weightUnit);
  const treatmentChanges = useTreatmentChanges(petId);
  const selection = usePointSelection(weights);
  const series = getWeightSeries(weights, treatmentChanges, formatter, weightUnit);
  const weight = weights.at(-1 - selection.pointIndex);
  if (!series || !weight) return null;

  const tooltip = joinParts(
    formatter.formatDate(weight.date),
    formatter.formatWeight(weight.valueKg, weightUnit),
  );
  return <SelectableChart series={series} selection={selection} tooltip={tooltip} />;
}
