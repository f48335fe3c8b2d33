import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import { IMPORT_TABLE_NAMES } from '@pet-records/domain/spreadsheets/columns';
import { afterAll, expect, it } from 'vitest';

import { buildCompleteHousehold } from '../support/complete-household';
import { describeHousehold, exportFile, importFile } from '../support/spreadsheets';
import { launchStore } from '../support/store';

const temporaryDirectory = await mkdtemp(join(tmpdir(), 'pet-records-sheets-'));
afterAll(() => rm(temporaryDirectory, { recursive: true }));

const source = await launchStore({ rows: buildCompleteHousehold().rows });

/** Comma, quotation mark, UTF-8, from line 1, US English, and detect dates, times and percentages. */
const CSV_FILTER = 'Text - txt - csv (StarCalc):44,34,76,1,,1033,false,true';

/** Opens each of `files` in LibreOffice, and saves it as `outputExtension`. */
async function convertFiles(files, inputExtension, outputExtension) {
  const directory = await mkdtemp(join(temporaryDirectory, 'conversion-'));
  const inputPaths = files.map((_bytes, index) => join(directory, `${index}.${inputExtension}`));
  await Promise.all(files.map((bytes, index) => writeFile(inputPaths[index], bytes)));
  await promisify(execFile)('soffice', [
    `-env:UserInstallation=${pathToFileURL(join(temporaryDirectory, 'profile'))}`,
    '--headless',
    ...(inputExtension === 'csv' ? [`--infilter=${CSV_FILTER}`] : []),
    ...['--convert-to', outputExtension === 'csv' ? `csv:${CSV_FILTER}` : outputExtension],
    ...['--outdir', join(directory, 'output'), ...inputPaths],
  ]);
  return Promise.all(
    files.map((_bytes, index) =>
      readFile(join(directory, 'output', `${index}.${outputExtension}`)),
    ),
  );
}

async function expectSameHousehold(files) {
  const target = await launchStore();
  for (const bytes of files) {
    expect((await importFile(target, bytes)).issues).toEqual([]);
    expect(await importFile(source, bytes, { differencePolicy: 'add' })).toMatchObject({
      count: 0,
      issues: [],
    });
  }
  expect(describeHousehold(target)).toEqual(describeHousehold(source));
}

it('imports the workbook as LibreOffice saves it', async () => {
  await expectSameHousehold(await convertFiles([await exportFile(source)], 'xlsx', 'xlsx'));
});

it.each(['csv', 'xlsx'])(
  'imports the CSV files once LibreOffice saves them as %s',
  async (extension) => {
    const files = [];
    for (const table of IMPORT_TABLE_NAMES) files.push(await exportFile(source, table));
    await expectSameHousehold(await convertFiles(files, 'csv', extension));
  },
);

it.each(['xls', 'ods'])('names the format of a workbook saved as %s', async (extension) => {
  const [bytes] = await convertFiles([await exportFile(source)], 'xlsx', extension);
  await expect(importFile(source, bytes)).rejects.toThrow(`spreadsheets.file.${extension}`);
});
