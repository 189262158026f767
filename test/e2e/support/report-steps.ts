import { readFile } from 'node:fs/promises';

import type { AppPage } from '../../../dev/harness/app-page';
import { joinPageTexts, readPdfPages, type PdfPage } from './read-pdf';

interface SharedPdf {
  fileName: string;
  pages: PdfPage[];
  /** The text of all pages. */
  text: string;
}

/** Generates the PDF from the open export screen, shares it and reads the shared file. */
export async function generateAndSharePdf(app: AppPage): Promise<SharedPdf> {
  await app.pressButton('Generate PDF');
  await app.waitForText(/Page 1 of \d+/);
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton('Share PDF'),
  ]);
  const pages = await readPdfPages(new Uint8Array(await readFile(await download.path())));
  return { fileName: download.suggestedFilename(), pages, text: joinPageTexts(pages) };
}
