import { readFile } from 'node:fs/promises';

/** Presses the button that opens the file picker, and picks a file with `content`. */
export async function pickFile(page, buttonName, name, content) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  await fileChooser.setFiles({ name, mimeType: '', buffer: Buffer.from(content) });
}

export async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
