import { expect, type Locator, type Page } from '@playwright/test';

import { PHOTO_PATH } from './api';

export const UPLOAD_URL_PATTERN = '**/media/uploads/*';

/** Values as the user sees and types them. */
export interface PropertyInput {
  propertyType: 'شقة' | 'دور' | 'بيت';
  rooms: string;
  areaName: string;
  price: string;
}

export interface CarInput {
  modelName: string;
  year: string;
  mileage: string;
  areaName: string;
  price: string;
}

export function getPublishButton(page: Page): Locator {
  return page.getByRole('button', { name: 'انشر الإعلان' });
}

export function getUploadedTiles(page: Page): Locator {
  return page.getByRole('button', { name: /تم الرفع$/ });
}

/** Opens the Ad Editor from any tab, for a signed-in user. */
export async function openNewAd(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'إعلاناتي' }).click();
  await page.getByRole('button', { name: 'أضف إعلاناً' }).click();
}

export async function attachMedia(page: Page, filePaths: string[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'من الألبوم' }).click();
  await (await fileChooser).setFiles(filePaths);
}

async function chooseInPicker(page: Page, fieldLabel: string, name: string): Promise<void> {
  await page.getByRole('button', { name: `${fieldLabel}:` }).click();
  const picker = page.getByRole('dialog', { name: fieldLabel });
  await picker.getByRole('textbox').fill(name);
  await picker.getByText(name, { exact: true }).first().click();
  await expect(picker).toBeHidden();
}

export async function fillPropertyFields(page: Page, input: PropertyInput): Promise<void> {
  await page.getByRole('radio', { name: input.propertyType, exact: true }).click();
  await page.getByRole('radio', { name: input.rooms, exact: true }).click();
  await chooseInPicker(page, 'المنطقة', input.areaName);
  await page.getByRole('textbox', { name: 'الإيجار الشهري' }).fill(input.price);
}

export async function fillCarFields(page: Page, input: CarInput): Promise<void> {
  await page.getByRole('tab', { name: 'سيارة للبيع' }).click();
  await chooseInPicker(page, 'الماركة والطراز', input.modelName);
  await page.getByRole('textbox', { name: 'سنة الصنع' }).fill(input.year);
  await page.getByRole('textbox', { name: 'الممشى' }).fill(input.mileage);
  await chooseInPicker(page, 'المنطقة', input.areaName);
  await page.getByRole('textbox', { name: 'السعر' }).fill(input.price);
}

export async function expectPublished(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: 'إعلانك الآن في السوق' })).toBeVisible();
}

/** Posts a property ad with one photo, starting from any tab and ending on the confirmation. */
export async function publishPropertyAd(page: Page, input: PropertyInput): Promise<void> {
  await openNewAd(page);
  await attachMedia(page, [PHOTO_PATH]);
  await fillPropertyFields(page, input);
  await getPublishButton(page).click();
  await expectPublished(page);
}
