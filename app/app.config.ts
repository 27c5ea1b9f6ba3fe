import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Outfit Finder',
  slug: 'outfit-finder',
  scheme: 'outfitfinder',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};

export default config;
