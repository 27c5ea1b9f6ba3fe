import { type Records, type RecordKind, SYNC_ROUTES } from '@outfit/contract';
import type { Page } from 'playwright-core';
import { readRecords } from '../../server/src/sync';
import type { TestUser } from '../../server/test/support';
import { anItem } from '../../server/test/support/records';
import type { TestApp } from '.';

export const someClothes = () => ({
  shirt: anItem({
    name: 'White shirt',
    category: 'top',
    type: 'shirt',
    color: 'white',
    price: '60',
    currency: 'USD',
  }),
  tee: anItem({ name: 'Grey tee', category: 'top', type: 't_shirt', color: 'grey' }),
  jeans: anItem({ name: 'Blue jeans', category: 'bottom', type: 'jeans', color: 'blue' }),
  sneakers: anItem({ name: 'White sneakers', category: 'shoes', type: 'sneakers', color: 'white' }),
});

export async function giveRecords(user: TestUser, records: { [Kind in RecordKind]?: Records[Kind][] }) {
  for (const [kind, ofKind] of Object.entries(records)) {
    await user.call(SYNC_ROUTES[kind as 'plans'].push, { body: { records: ofKind as Records['plans'][] } });
  }
}

export const recordsOnServer = <Kind extends RecordKind>(app: TestApp, user: TestUser, kind: Kind) =>
  readRecords(app.server.platform.db, user.userId, kind);

export const choose = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true }).last().click();

export const tick = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true }).click();

export const seeText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();
