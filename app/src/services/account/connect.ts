import { connectLink, getSignInOptions } from '@outfit/contract';
import axios from 'axios';
import { i18n } from '../../i18n';
import type { AppStore } from '../../store';
import { confirm, showToast } from '../prompts';
import { serverAddress, setServerAddress } from '../serverAddress';
import { currentSession } from '../session';
import { forgetDeviceData } from './deviceData';
import { signOut } from './leaving';

const ADDRESS = /^(?:(https?):\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(?:[/?#].*)?$/;
const AT_HOME = /^(localhost|.+\.local|(10|127|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2,3})$/;

/** The origin of an address as people type it. Plain http is assumed only on a home network. */
export function parseServerAddress(typed: string): string | undefined {
  const [, scheme, host, port = ''] = ADDRESS.exec(typed.trim().toLowerCase()) ?? [];
  return host && `${scheme ?? (AT_HOME.test(host) ? 'http' : 'https')}://${host}${port}`;
}

/** Sends no token, since the address is not yet known to be ours. */
export const answersAsOurServer = (address: string): Promise<boolean> =>
  axios.get(address + getSignInOptions.path, { timeout: 8000 }).then(
    ({ data }) => getSignInOptions.response.safeParse(data).success,
    () => false,
  );

/** Only while signed out. What one server's account left behind must not reach another server. */
export async function switchServer(address: string): Promise<void> {
  if (address === serverAddress()) return;
  await forgetDeviceData();
  await setServerAddress(address);
}

/** Anybody can make such a link, so nothing is contacted or changed until the user agrees. */
export async function followConnectLink(store: AppStore, link: string): Promise<void> {
  if (!link.startsWith(connectLink(''))) return;
  const address = parseServerAddress(new URL(link).searchParams.get('server') ?? '');
  if (!address || address === serverAddress()) return;
  const agreed = await confirm({
    title: i18n.t('signIn.server.confirm'),
    message: i18n.t('signIn.server.trust', { address }),
    confirmLabel: i18n.t('signIn.server.connect'),
  });
  if (!agreed) return;
  if (!(await answersAsOurServer(address))) return showToast(i18n.t('signIn.server.notFound'));
  if (!currentSession() || (await signOut(store))) await switchServer(address);
}
