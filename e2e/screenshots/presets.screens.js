import { relaunchWithPresets } from '../support/storedPresets';
import { expect, test } from './support/fixtures';
import { getButtonByText, waitForText } from './support/therapistSteps';

test('Presets: list', async ({ openApp, signIn, captureState, t }) => {
  const page = await openApp();
  const row = getButtonByText(page, 'Fox');

  await relaunchWithPresets(page);
  await signIn(page);
  await getButtonByText(page, t('account:home.presets')).click();
  await expect(row).toBeVisible();
  await captureState(page, 'presets-list');

  await getButtonByText(page, 'AB').press('Tab');
  await captureState(page, 'presets-row-focused');

  await page.getByRole('textbox', { name: t('presets:search') }).fill('Oak');
  await waitForText(page, t('presets:noResults.title'));
  await captureState(page, 'presets-no-results');

  await page.getByRole('button', { name: t('presets:clearSearch') }).click();

  const isRtl = await row.evaluate((element) => element.matches(':dir(rtl)'));
  const [sourceX, targetX] = isRtl ? [60, 240] : [240, 60];

  await row.dragTo(row, {
    sourcePosition: { x: sourceX, y: 30 },
    targetPosition: { x: targetX, y: 30 },
    steps: 10,
    force: true,
  });
  await getButtonByText(page, t('presets:delete.action')).hover();
  await captureState(page, 'presets-swiped-row', { truncatedTexts: await row.getByText(/./).allTextContents() });

  await getButtonByText(page, t('presets:delete.action')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expect(page.getByText(t('presets:delete.action'), { exact: true })).toHaveCount(1);
  await captureState(page, 'presets-delete-confirmation');
});

test('Presets: no list', async ({ openApp, signIn, captureState, t }) => {
  const page = await openApp();

  await signIn(page);
  await getButtonByText(page, t('account:home.presets')).click();
  await waitForText(page, t('presets:empty.message'));
  await captureState(page, 'presets-empty');

  await relaunchWithPresets(page, '{"version":1,"pres');
  await getButtonByText(page, t('account:home.presets')).click();
  await waitForText(page, t('presets:storage.unreadable'));
  await captureState(page, 'presets-storage-error');
});

test('Preset Editor', async ({ openApp, signIn, captureState, t }) => {
  const page = await openApp();
  const getField = (labelKey) => page.getByRole('textbox', { name: t(labelKey), exact: true });
  const backButton = page.getByRole('button', { name: t('common:back'), exact: true });
  const saveButton = getButtonByText(page, t('common:save'));

  await relaunchWithPresets(page);
  await signIn(page);
  await getButtonByText(page, t('account:home.presets')).click();
  await page.getByRole('button', { name: t('presets:add') }).click();
  await expect(saveButton).toBeVisible();
  await captureState(page, 'editor-new');

  await page.getByText(t('presets:editor.outputModeHint')).scrollIntoViewIfNeeded();
  await captureState(page, 'editor-new-scrolled');

  await backButton.click();
  await getButtonByText(page, 'Fox').click();
  await expect(getField('presets:editor.label')).toHaveValue('Fox');
  await captureState(page, 'editor-prefilled');

  await getField('session:controls.speed').fill('16');
  await expect(saveButton).toBeDisabled();
  await captureState(page, 'editor-invalid');

  await getField('session:controls.speed').fill('12');
  await getField('presets:editor.label').fill('ab');
  await saveButton.click();
  await waitForText(page, t('presets:errors.duplicateLabel'));
  await captureState(page, 'editor-duplicate-label');

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The storage quota is exceeded', 'QuotaExceededError');
    };
  });
  await getField('presets:editor.label').fill('Fox');
  await saveButton.click();
  await waitForText(page, t('presets:errors.writeFailed'));
  await captureState(page, 'editor-save-failed');

  await backButton.click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureState(page, 'editor-discard-confirmation');
});
