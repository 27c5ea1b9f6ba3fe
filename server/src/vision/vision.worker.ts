import { parentPort, workerData } from 'node:worker_threads';
import { CATEGORY_OF_TYPE, type Box } from '@outfit/contract';
import pMap from 'p-map';
import { loadDescriber } from './describe';
import type { ProductReading } from './describe/types';
import { findItems, type Detector } from './detect';
import { readDrawnBox } from './detect/drawn-box';
import { loadNetworks } from './detect/networks';
import { findSkin } from './detect/skin';
import { modelStore } from './models/store';
import { cutOut } from './photo/cut-out';
import type { Pixels } from './photo/pixels';
import { RecentPhotos } from './recent-photos';
import type { Reply, Request } from './thread';
import type { FoundItem, Mask, SeenItem, Told } from './types';

export interface WorkerSettings {
  modelsDir: string | undefined;
  threads: number;
}

const reply = (message: Reply): void => parentPort!.postMessage(message);

const { modelsDir, threads } = workerData as WorkerSettings;
const store = modelStore({ dir: modelsDir, report: (line) => reply({ kind: 'progress', line }) });
const networks = await loadNetworks(store, threads);
const describer = await loadDescriber(store, threads);
const detector: Detector = { ...networks, classify: (photo, box) => describer.classify(photo, box) };
const recentPhotos = new RecentPhotos(detector);

const tasks = {
  async ready(): Promise<void> {},

  async scan(photo: Pixels, photoId: string): Promise<SeenItem[]> {
    const items = await findItems(recentPhotos.forScan(photoId), photo);
    reply({ kind: 'boxes', items });
    const descriptions = await describer.describeItems(photo, items);
    return items.map((item, index) => {
      const { appearance, agreement } = descriptions[index]!;
      // Half-hidden items are hard to name, so disagreement at most halves the detector's confidence.
      return { ...item, appearance, confidence: (item.confidence * (1 + agreement)) / 2 };
    });
  },

  async readRegion(photo: Pixels, photoId: string, box: Box, { category, type }: Told): Promise<SeenItem> {
    const item = await readDrawnBox(
      recentPhotos.forBox(photoId, box),
      photo,
      box,
      type ? CATEGORY_OF_TYPE[type] : category,
    );
    const [description] = await describer.describeItems(photo, [{ ...item, type }]);
    return { ...item, appearance: description!.appearance };
  },

  readProduct: (picture: Pixels, told: Told): Promise<ProductReading> => describer.readProduct(picture, told),
  cutOut: (photo: Pixels, items: Pick<FoundItem, 'box' | 'mask'>[]): Promise<Uint8Array[]> =>
    pMap(items, (item) => cutOut(photo, item), { concurrency: threads }),
  findSkin: (photo: Pixels): Promise<Mask> => findSkin(networks, photo),
  embedText: (text: string): Promise<Float32Array> => describer.embedText(text),
};
export type Tasks = typeof tasks;

parentPort!.on('message', ({ task, args }: Request) => {
  (tasks[task] as (...values: unknown[]) => Promise<unknown>)(...args).then(
    (value) => reply({ kind: 'done', value }),
    (error: unknown) => reply({ kind: 'failed', error }),
  );
});
