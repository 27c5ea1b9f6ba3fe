import { withGradleProperties, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const STORAGE_SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' } as const;

/** The default of 6 MB is too little for a large wardrobe. */
const withLargeStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter((item) => item.type !== 'property' || item.key !== STORAGE_SIZE.key);
    return { ...mod, modResults: [...others, STORAGE_SIZE] };
  });

const ON_CREATE = 'override fun onCreate(savedInstanceState: Bundle?) {';
const DROP_REPLAYED_SHARE = `
    val fromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (intent.type != null && (savedInstanceState != null || fromHistory)) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }`;

/** When Android restores an app that a share had opened, it hands over that share again. */
const withoutReplayedShares: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ON_CREATE))
      throw new Error('MainActivity has no onCreate in which to drop replayed shares.');
    if (!contents.includes(DROP_REPLAYED_SHARE))
      mod.modResults.contents = contents.replace(ON_CREATE, ON_CREATE + DROP_REPLAYED_SHARE);
    return mod;
  });

export const withAndroidFixes: ConfigPlugin = (config) => withoutReplayedShares(withLargeStorage(config));
