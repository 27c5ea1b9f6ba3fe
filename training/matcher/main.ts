// Rebuilds server/assets/siglip-tuning.safetensors and describer.safetensors: tsx training/matcher/main.ts DATA_DIR WORK_DIR
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { program } from 'commander';
import { assetPath } from '../../server/src/paths';
import { modelFile } from '../../server/src/vision/models/download';
import { SIGLIP } from '../../server/src/vision/models/pins';
import { modelStore } from '../../server/src/vision/models/store';
import { exportFeatures, exportPrompts } from './export-features';
import { exportViews } from './export-views';

async function train(data: string, work: string, { python }: { python: string }): Promise<void> {
  const runScript = (name: string, ...args: string[]): void =>
    void execFileSync(python, [join(import.meta.dirname, name), ...args], { stdio: 'inherit' });

  mkdirSync(work, { recursive: true });
  await exportViews(data, work);
  runScript(
    'distil.py',
    await modelFile(modelStore(), SIGLIP, 'model.safetensors'),
    work,
    assetPath('siglip-tuning.safetensors'),
  );
  await exportPrompts(work, availableParallelism());
  await exportFeatures(data, work, availableParallelism());
  runScript('fit.py', work, assetPath('describer.safetensors'));
}

await program
  .argument('<data>', 'the folder that holds detect/ccp/train and detect/flatlay/train')
  .argument('<work>', 'a folder for what is computed on the way')
  .option('--python <program>', 'a Python with the packages of training/requirements.txt', 'python3')
  .action(train)
  .parseAsync();
