/** Presses the visible button whose label contains the string of `labelKey`. */
export function pressButton({ page, t }, labelKey) {
  return page
    .getByRole('button', { name: t(labelKey) })
    .last()
    .click();
}

/** Opens Settings, then presses the buttons of `labelKeys` in order. */
export async function navigateFromSettings(context, ...labelKeys) {
  const { page, t } = context;
  await page
    .getByLabel(t('navigation.settings'), { exact: true })
    .last()
    .click();
  for (const labelKey of labelKeys) {
    await pressButton(context, labelKey);
  }
}
