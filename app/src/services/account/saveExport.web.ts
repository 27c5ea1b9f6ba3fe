import { exportAccount, localDate } from '@outfit/contract';
import { request } from '../api';

/** Hands the account's zip to the browser as a download. */
export async function saveExport(): Promise<boolean> {
  const zip = await request<Blob>({ url: exportAccount.path, responseType: 'blob', timeout: 0 });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(zip);
  link.download = `outfit-finder-${localDate()}.zip`;
  link.click();
  // Safari reads the address only after the user has confirmed the download.
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
  return true;
}
