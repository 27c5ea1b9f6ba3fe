import { request } from './api';

function download(name: string, content: Blob): boolean {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = name;
  link.click();
  // Safari reads the address only after the user has confirmed the download.
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
  return true;
}

export const saveFile = async (name: string, mimeType: string, text: string): Promise<boolean> =>
  download(name, new Blob([text], { type: mimeType }));

export const saveDownload = async (name: string, path: string): Promise<boolean> =>
  download(name, await request<Blob>({ url: path, responseType: 'blob', timeout: 0 }));
