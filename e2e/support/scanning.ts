import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { onCanvas } from '../../server/src/shops/sample/pen';
import { tee } from '../../server/src/shops/sample/tops';
import { press } from '.';

export const drawnShirt = (): Promise<Buffer> =>
  sharp(Buffer.from(onCanvas(tee('#B0222F'))))
    .png()
    .toBuffer();

/** Answers the file dialog that a button opens, with a path or with a file's bytes. */
export async function givePhoto(page: Page, button: string, photo: string | Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles(
    typeof photo === 'string'
      ? photo
      : { name: 'photo', mimeType: 'application/octet-stream', buffer: photo },
  );
}

export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

/** Rescan is offered once a scan has ended, with or without items. */
export const scanEnded = (page: Page, rescan = 'Rescan') =>
  page.getByRole('button', { name: rescan }).waitFor();

export const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
