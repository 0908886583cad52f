import { expect, type Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';

/** Prints the HTML of the only shared item to an A4 PDF at `outputPath`. */
export async function printSharedReport(page: Page, outputPath: string) {
  await expect
    .poll(() => page.evaluate(() => window.preview.shareGateway.sharedItems.length))
    .toBe(1);
  const [item] = await page.evaluate(() => window.preview.shareGateway.sharedItems.splice(0));
  const printPage = await page.context().newPage();
  await printPage.setContent(item.content);
  await printPage.pdf({ path: outputPath, format: 'A4' });
  const barHeights = await printPage
    .locator('.chart path')
    .evaluateAll(bars => bars.map(bar => Math.round(bar.getBBox().height)));
  await printPage.close();
  return { type: item.type, baseName: item.baseName, barHeights };
}

/** Returns each page's lines, joined by spaces. Spaces in a line depend on the font, and are removed. */
export function extractPdfPages(pdfPath: string) {
  const text = execFileSync('pdftotext', ['-raw', pdfPath, '-'], { encoding: 'utf8' });
  return text
    .split('\f')
    .slice(0, -1)
    .map(pageText => pageText.replaceAll(' ', '').replaceAll('\n', ' '));
}
