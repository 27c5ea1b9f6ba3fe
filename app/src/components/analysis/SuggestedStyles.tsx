import { type StyleTag, suggestStyleTags } from '@outfit/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../../services/api';
import { useRequest } from '../../utils/useRequest';
import { Pill, PillGroup } from '../common/Pill';
import { Text } from '../common/Text';

interface Props {
  selected: readonly string[];
  onPick(tag: StyleTag): void;
}

const loadSuggestions = async (signal: AbortSignal): Promise<StyleTag[]> =>
  (await call(suggestStyleTags, {}, { signal })).styleTags;

export function SuggestedStyles({ selected, onPick }: Props): ReactElement | null {
  const { t } = useTranslation();
  const tags = useRequest(loadSuggestions).data?.filter((tag) => !selected.includes(tag));
  if (!tags?.length) return null;
  return (
    <>
      <Text variant="label" color="muted">
        {t('analysis.suggested')}
      </Text>
      <PillGroup>
        {tags.map((tag) => (
          <Pill key={tag} icon="plus" label={t(`garments.style.${tag}`)} onPress={() => onPick(tag)} />
        ))}
      </PillGroup>
    </>
  );
}
