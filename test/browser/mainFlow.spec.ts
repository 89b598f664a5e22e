import { expect } from '@playwright/test';
import { test } from './previewPage';

test('adds a server and manages a key without a console error', async ({ app, page }) => {
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => message.type() === 'error' && errors.push(message.text()));

  await app.open('fresh');
  await app.addServer(await app.getConfiguration('Tashkent'));
  await app.addKey('Phone');
  await app.renameKey('Tablet');
  await app.setKeyLimit('1,5');
  await expect(page.getByText('1.5 GB left')).toBeVisible();
  await app.pressButton('common.share');
  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText('ss://');
  await page.getByRole('button', { name: 'Done' }).click();
  await app.deleteKey();

  await expect(page.getByRole('heading', { name: 'No keys. Create one.' })).toBeVisible();
  expect(errors).toEqual([]);
});

test('keeps its state across a reload', async ({ app, page }) => {
  await app.open('fresh');
  await app.addServer(await app.getConfiguration('Tashkent'));
  await app.addKey('Phone');

  await page.reload();

  await expect(page.getByRole('button', { name: 'Tashkent' })).toContainText('1 key');
});

test('controls the framed app from the panel of a wide window', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.open();
  const frame = page.frameLocator('iframe');
  await frame.getByRole('heading', { name: 'Servers' }).waitFor({ timeout: 90_000 });

  await page.getByRole('checkbox', { name: 'Offline' }).check();

  await expect(frame.getByRole('alert')).toContainText('You’re offline');
});
