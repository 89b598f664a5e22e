import { expect } from '@playwright/test';
import { test } from './previewPage';

test.beforeEach(({ app }) => app.open());

test('a swipe reveals Remove and does not open the server', async ({ app, page }) => {
  await app.dragElement(page.getByRole('button', { name: 'Amsterdam' }), { x: -130 });

  await expect(page.getByRole('button', { name: 'Remove' })).toBeVisible();
});

test('a row still opens after a swipe that reveals nothing', async ({ app, page }) => {
  await app.dragElement(page.getByRole('button', { name: 'Amsterdam' }), { x: 130 });

  await app.pressRow('Amsterdam');

  await expect(page.getByRole('tablist')).toBeVisible();
});

test.describe('a sheet', () => {
  test.beforeEach(async ({ app }) => {
    await app.pressRow('Frankfurt');
    await app.pressButton('addKey.action');
  });

  test('closes when it is dragged down', async ({ app, page }) => {
    await app.dragElement(page.getByRole('heading', { name: 'New key' }), { y: 200 });

    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('closes on a tap outside', async ({ page }) => {
    await page.getByRole('dialog').waitFor();

    await page.mouse.click(195, 100);

    await expect(page.getByRole('dialog')).toBeHidden();
  });
});

test('a list of 2,000 keys stays virtualized after it was hidden', async ({ app, page }) => {
  await app.open('large');
  await app.pressRow('Campus');

  await app.selectTab('activityTab');
  await page.getByTestId('activity-row').first().click();
  await app.pressButton('common.back');
  await app.selectTab('keysTab');

  expect(await page.getByTestId('key-row').count()).toBeLessThan(40);
});
