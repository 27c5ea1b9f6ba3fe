import { accountsFeature } from './accounts';
import { analysisFeature } from './analysis';
import { backupFeature } from './backup';
import { chatFeature, readOccasion } from './chat';
import type { Feature } from './feature';
import { notificationsFeature } from './notifications';
import { outfitsFeature } from './outfits';
import { picturesFeature } from './pictures';
import type { Platform } from './platform';
import { shopsFeature } from './shops';
import { scansFeature } from './scans';
import { syncFeature } from './sync';
import { trendsFeature } from './trends';

/** The one place where features are made and handed what they need of each other. */
export async function composeFeatures(platform: Platform): Promise<Feature[]> {
  const features: Feature[] = [];
  const add = <Made extends Feature>(feature: Made): Made => {
    features.push(feature);
    return feature;
  };
  const exportAccount = async (userId: string): Promise<Record<string, unknown>> =>
    Object.assign({}, ...(await Promise.all(features.map((feature) => feature.exportAccount?.(userId)))));

  add(accountsFeature(platform, { exportAccount }));
  const { notify, notifyAll } = add(notificationsFeature(platform));
  add(shopsFeature(platform));
  add(trendsFeature(platform, { notifyAll }));
  add(scansFeature(platform, { notify }));
  add(syncFeature(platform));
  add(picturesFeature(platform));
  const { forecaster } = add(outfitsFeature(platform, { readOccasion }));
  add(chatFeature(platform, { forecaster }));
  add(analysisFeature(platform));
  add(backupFeature(platform));
  return features;
}
