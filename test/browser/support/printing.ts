import { extractText } from 'unpdf';

import { pressControl } from './app-driver';

/** Presses `buttonName`, and resolves to the HTML of the frame for which the browser starts printing. */
export async function printReport(page, buttonName = 'Print') {
  await page.evaluate(() => {
    window.printedHtml = null;
    // In the capture phase, this runs before the app's own listener calls `print`.
    document.addEventListener(
      'load',
      ({ target: frame }) =>
        frame.contentWindow?.addEventListener(
          'beforeprint',
          () => (window.printedHtml = frame.srcdoc),
        ),
      { capture: true },
    );
  });
  await pressControl(page, buttonName);
  return (await page.waitForFunction(() => window.printedHtml)).jsonValue();
}

async function renderPdf(page, html) {
  const context = await page.context().browser().newContext({ isMobile: false });
  const printPage = await context.newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ preferCSSPageSize: true });
  await context.close();
  return pdf;
}

/** Prints `html` to a PDF, and resolves to the text of each page with its whitespace collapsed. */
export async function readPdfPages(page, html) {
  const { text } = await extractText(new Uint8Array(await renderPdf(page, html)));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}
