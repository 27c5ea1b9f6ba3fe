import type { Category, DetectedItem, GarmentType, Offer } from '@outfit/contract';
import { BoxEditorScreen } from '../screens/BoxEditorScreen';
import { ItemDetailScreen } from '../screens/ItemDetailScreen';
import { ResultsScreen } from '../screens/ResultsScreen';
import { ScanHistoryScreen } from '../screens/ScanHistoryScreen';
import { ShareLandingScreen } from '../screens/ShareLandingScreen';
import type { ScreensOf } from './types';

export type ScanParams = {
  ScanHistory: undefined;
  ShareLanding: { scanIds: string[] };
  Results: { scanId: string };
  BoxEditor: { scanId: string };
  /** With the scanned `item` that the offer is for, its other offers are listed too. */
  ItemDetail: { offer: Offer; category: Category; type?: GarmentType | null; item?: DetectedItem };
};

export const scanScreens: ScreensOf<ScanParams> = {
  ScanHistory: ScanHistoryScreen,
  ShareLanding: ShareLandingScreen,
  Results: ResultsScreen,
  BoxEditor: BoxEditorScreen,
  ItemDetail: ItemDetailScreen,
};
