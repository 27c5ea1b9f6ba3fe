import type { Feature } from '../feature';
import type { Platform } from '../platform';
import { backUp } from './backup';
import { backupTask, restoreTask } from './command';
import { restore } from './restore';

export const backupFeature = (platform: Platform): Feature => ({
  tasks: [
    backupTask.handle(({ path }, terminal) => backUp(platform, path, terminal)),
    restoreTask.handle(({ path, replace }, terminal) => restore(platform, path, replace, terminal)),
  ],
});
