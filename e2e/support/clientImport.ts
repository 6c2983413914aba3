import type { Phone } from './phone';

/** Picks a file with `content` on the import screen. */
export const chooseImportFile = async (
  phone: Phone,
  content: string,
  name = 'clients.csv',
) => {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.press('Choose a CSV file');
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
};
