/** Presses the button whose name contains `name`, and gives `file` to the chooser that opens. */
export async function chooseFile(page, name, file) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name }).click();
  await (await chooser).setFiles(file);
}
