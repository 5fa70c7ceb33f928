import type { Phone } from './phone';

/** Taps a button that opens the document picker, and picks a file with the given name and content. */
export async function pickFile(
  phone: Phone,
  buttonName: string,
  fileName: string,
  content: string | Buffer,
) {
  const chooserOpening = phone.page.waitForEvent('filechooser');
  await phone.tapButton(buttonName);
  await (
    await chooserOpening
  ).setFiles({
    name: fileName,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
