import { i18n } from '../../i18n';
import { showError } from '../../services/prompts';
import { saveFile } from '../../services/saveFile';
import type { AppThunk } from '../../store';
import { lookOf, selectItemsById, selectPlans, selectStylebooksById } from '../../store/records';
import { lookName, showPieces } from '../looks/shownPieces';
import { calendarFile } from './calendarFile';
import { planName } from './planName';

export const exportCalendar = (): AppThunk<Promise<void>> => async (_, getState) => {
  const state = getState();
  const items = selectItemsById(state);
  const entries = selectPlans(state).map((plan) => {
    const saved = lookOf(plan, selectStylebooksById(state));
    return {
      plan,
      title:
        saved && plan.kind === 'everyday' && !plan.label ? lookName(saved, items) : planName(plan, i18n.t),
      lines: showPieces(saved?.look.pieces ?? [], items).map(({ name }) => name),
    };
  });
  await saveFile('outfits.ics', 'text/calendar', calendarFile(entries)).catch(showError);
};
