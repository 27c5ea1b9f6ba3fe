import type { Wording } from '@outfit/contract';
import { useTranslation } from 'react-i18next';
import { selectUnits } from '../store/accountSlice';
import { useAppSelector } from '../store/hooks';

/** What `wordReason` and `formatTemperature` need to know of the user. */
export function useWording(): Wording {
  const { t, i18n } = useTranslation();
  return { t, language: i18n.language, units: useAppSelector(selectUnits) };
}
