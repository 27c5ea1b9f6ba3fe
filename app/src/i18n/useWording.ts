import type { Wording } from '@outfit/contract';
import { useTranslation } from 'react-i18next';
import { selectUnits } from '../store/accountSlice';
import { useAppSelector } from '../store/hooks';
import { formatLocale } from './format';

/** What `wordReason` and `formatTemperature` need to know of the user. */
export function useWording(): Wording {
  const { t } = useTranslation();
  return { t, language: formatLocale(), units: useAppSelector(selectUnits) };
}
