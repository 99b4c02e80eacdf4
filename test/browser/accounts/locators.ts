import type { Page } from '@playwright/test';

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

/** The topmost field with this label, which is a sheet's when one is open. */
export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).last();
}

/** Taps the list row whose spoken label starts with `title`. */
export function openRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}
