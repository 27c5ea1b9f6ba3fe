import type { Piece } from '@outfit/contract';
import { AddClothesScreen } from '../screens/AddClothesScreen';
import { FillWeekScreen } from '../screens/FillWeekScreen';
import { LookEditorScreen } from '../screens/LookEditorScreen';
import { PlanFormScreen } from '../screens/PlanFormScreen';
import { StylebookScreen } from '../screens/StylebookScreen';
import { TripScreen } from '../screens/TripScreen';
import { WardrobeItemScreen } from '../screens/WardrobeItemScreen';
import type { PickedPhoto } from '../services/photos';
import type { ScreensOf } from './types';

interface LookParams {
  stylebookId?: string;
  lookId?: string;
}

export type PlannerParams = {
  WardrobeItem: { id: string };
  AddClothes: { photos: PickedPhoto[] };
  Stylebook: { id: string; lookId?: string };
  /** Edits a saved look, or starts one from `pieces`. With `forPlan` it hands the look back to the plan form. */
  LookEditor: LookParams & {
    pieces?: Piece[];
    lock?: boolean;
    date?: string;
    occasion?: string;
    forPlan?: boolean;
  };
  /** Edits the plan with that id, or starts one. */
  PlanForm: LookParams & { id?: string; date?: string };
  FillWeek: { from: string };
  Trip: undefined;
};

export const plannerScreens: ScreensOf<PlannerParams> = {
  WardrobeItem: WardrobeItemScreen,
  AddClothes: AddClothesScreen,
  Stylebook: StylebookScreen,
  LookEditor: LookEditorScreen,
  PlanForm: PlanFormScreen,
  FillWeek: FillWeekScreen,
  Trip: TripScreen,
};
