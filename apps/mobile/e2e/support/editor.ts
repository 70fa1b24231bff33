import { expect } from '@playwright/test';

import type { App } from './app';

export function button(app: App, name: string) {
  return app.page.getByRole('button', { name, exact: true });
}

/** A row of two lines, by its first. */
export function row(app: App, label: string) {
  return app.page
    .getByRole('button', { name: new RegExp(`^${label}`) })
    .filter({ has: app.page.getByText(label, { exact: true }) });
}

/** From Today to the editor of a new prompt, with its label typed in. */
export async function beginPrompt(app: App, typeName: string, label: string) {
  await button(app, 'Edit my questions').click();
  await button(app, 'Add prompt').click();
  await row(app, typeName).click();
  await expect(app.field('Label')).toBeFocused();
  await app.page.keyboard.type(label);
}

/** From the editor, by way of Edit my questions, to Today. */
export async function saveAndReturn(app: App) {
  await button(app, 'Save').click();
  await expect(button(app, 'Add prompt')).toBeVisible();
  await button(app, 'Back').click();
  await app.waitForToday();
}
