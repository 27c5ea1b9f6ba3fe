import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { coverageOf, fadeAround, viewOf, widen } from '../../server/src/vision/describe/view';
import { WHOLE } from '../../server/src/vision/photo/pixels';
import { labelledPhotos } from './samples';

const FULL_GRID = 14;

/** Writes one 224 px view for each training photo: mostly single items, some cut out as in a shop, some whole people. */
export async function exportViews(dataDir: string, workDir: string): Promise<void> {
  const views: Uint8Array[] = [];
  for await (const { photo, items } of labelledPhotos(dataDir, 'ccp')) {
    const turn = views.length;
    const item = items[turn % items.length]!;
    const view = await viewOf(photo, turn % 11 === 0 ? WHOLE : widen(item.box, 0.1), FULL_GRID);
    views.push(turn % 7 === 1 ? fadeAround(view, coverageOf(view, WHOLE, item.mask!), 1).data : view.data);
  }
  let seen = 0;
  for await (const { photo } of labelledPhotos(dataDir, 'flatlay')) {
    if (seen++ % 2 === 0) views.push((await viewOf(photo, WHOLE, FULL_GRID)).data);
  }
  writeFileSync(join(workDir, 'views.rgb'), Buffer.concat(views));
}
