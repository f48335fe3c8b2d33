import type { Formatter } from '@pet-records/domain/formatting/formatter';
import type { TableName } from '@pet-records/domain/schemas/tables';

/** Each table's title, and the noun for one and for several of its rows. */
export const TABLE_LABELS: Record<TableName, { title: string; singular: string; plural: string }> =
  {
    pets: { title: 'Pets', singular: 'pet', plural: 'pets' },
    events: { title: 'Events', singular: 'event', plural: 'events' },
    appointments: { title: 'Appointments', singular: 'appointment', plural: 'appointments' },
    healthEntries: { title: 'Health', singular: 'health entry', plural: 'health entries' },
    healthLogs: { title: 'Doses', singular: 'dose', plural: 'doses' },
    trainingEntries: { title: 'Training', singular: 'training entry', plural: 'training entries' },
    weights: { title: 'Weights', singular: 'weight', plural: 'weights' },
    photos: { title: 'Photo captions', singular: 'photo', plural: 'photos' },
    lookupItems: { title: 'Lists', singular: 'list item', plural: 'list items' },
  };

/** Formats "1 weight" or "1,200 weights". */
export function formatRowCount(table: TableName, count: number, formatter: Formatter): string {
  const { singular, plural } = TABLE_LABELS[table];
  return formatter.formatCount(count, singular, plural);
}
