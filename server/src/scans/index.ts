import type { Feature } from '../feature';
import type { Notify } from '../notifications';
import type { Platform } from '../platform';
import { createWeb } from '../web';
import { runScan, scanEndedJob, scanJob } from './analysis';
import { scanTask } from './command';
import { removeStrayPhoto, strayPhotoJob } from './photos';
import { exportScans } from './reading';
import { scanRoutes } from './routes';
import { scanFiles } from './scan-files';

export function scansFeature(platform: Platform, { notify }: { notify: Notify }): Feature {
  const web = createWeb();
  return {
    routes: (api) => scanRoutes(api, platform, web),
    jobs: [
      scanJob.handle((key, _stopping, isLastTry) => runScan(platform, key, isLastTry)),
      strayPhotoJob.handle((photo) => removeStrayPhoto(platform, photo)),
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
  };
}
