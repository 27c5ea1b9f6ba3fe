import { SCAN_TIMEOUT_MS, type ScanResult } from '@outfit/contract';
import type { Feature } from '../feature';
import type { Notify } from '../notifications';
import type { Platform } from '../platform';
import { createWeb } from '../web';
import { runScan, scanEndedJob, scanJob } from './analysis';
import { scanTask } from './command';
import { startScan } from './intake';
import { awaitScan, exportScans } from './reading';
import { scanRoutes } from './routes';
import { scanFiles } from './scan-files';

export interface Scans extends Feature {
  /** Stores a scan of the photo, and resolves when it has ended, well or badly. */
  scanAndWait(userId: string, bytes: Uint8Array): Promise<ScanResult>;
}

export function scansFeature(platform: Platform, { notify }: { notify: Notify }): Scans {
  const web = createWeb();
  return {
    routes: (api) => scanRoutes(api, platform, web),
    jobs: [
      scanJob.handle((key, _stopping, isLastTry) => runScan(platform, key, isLastTry)),
      scanEndedJob.handle(
        async ({ userId, ...scan }) => void (await notify(userId, { category: 'scanReady', ...scan })),
      ),
    ],
    tasks: [
      {
        ...scanTask.handle(({ photos, json }, terminal) => scanFiles(platform, photos, json, terminal)),
        scans: true,
      },
    ],
    exportAccount: (userId) => exportScans(platform.db, userId),
    close: () => web.close(),

    async scanAndWait(userId, bytes) {
      const { id } = await startScan(platform, { userId, source: 'library' }, () =>
        platform.vision.preparePhoto(bytes),
      );
      const stop = AbortSignal.timeout(SCAN_TIMEOUT_MS + 1000);
      return awaitScan(platform, { userId, id }, ({ status }) => status !== 'analysing', stop);
    },
  };
}
