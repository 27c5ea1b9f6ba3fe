import { isShowable, type Offer } from '@outfit/contract';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import { showError, showToast } from './prompts';

export function openLink(url: string): void {
  // expo-web-browser would open a pop-up that can steer the app's own tab.
  if (Platform.OS === 'web') window.open(url, '_blank', 'noopener,noreferrer');
  else openBrowserAsync(url).catch(showError);
}

/** Opens the store's page; the sample shop has none, and says how to add a real shop. */
export function openOffer(offer: Offer): void {
  if (offer.sample)
    showToast(i18n.t('offers.sampleExplained'), { label: i18n.t('common.close'), onPress() {} });
  else if (isShowable(offer)) openLink(offer.url);
}
