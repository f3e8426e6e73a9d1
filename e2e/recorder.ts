import { expect } from '@playwright/test';

/** Records about two seconds with the fake camera, and leaves the recorder at its preview. */
export async function record(page) {
  await page.getByRole('button', { name: 'Start recording' }).click();
  await expect(page.getByText(/^([2-9]|1\d) \/ \d+ s$/)).toBeVisible();
  await page.getByRole('button', { name: 'Stop recording' }).click();
  await expect(page.getByRole('button', { name: 'Retake' })).toBeVisible();
}
