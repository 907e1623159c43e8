import { expect } from './fixtures';

/** The share of the first page's pixels that are not paper. */
const inkOn = canvas => {
  const { data } = canvas
    .getContext('2d')
    .getImageData(0, 0, canvas.width, canvas.height);
  let inked = 0;
  for (let at = 0; at < data.length; at += 4) {
    if (data[at + 3] > 0 && data[at] < 200) inked++;
  }
  return inked / (data.length / 4);
};

export async function expectDrawnPdf(page, text) {
  const pdf = page.getByRole('document').filter({ hasText: text }).last();
  await expect(pdf).toBeVisible();
  await expect
    .poll(() => pdf.locator('canvas').first().evaluate(inkOn))
    .toBeGreaterThan(0.02);
}
