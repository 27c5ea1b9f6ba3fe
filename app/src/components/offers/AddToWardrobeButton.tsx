import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showError } from '../../services/prompts';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { addToWardrobe, selectWardrobe, type WardrobeSource } from '../../store/records';
import { Button } from '../common/Button';

interface Props {
  source: WardrobeSource;
  kind: 'primary' | 'secondary';
}

/** Once the piece is saved, the button leads to it instead of saving it twice. */
export function AddToWardrobeButton({ source, kind }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [busy, setBusy] = useState(false);
  const saved = useAppSelector((state) =>
    selectWardrobe(state).find(({ id, offerId }) =>
      source.offer ? offerId === source.offer.id : 'item' in source && id === source.item.id,
    ),
  );

  async function add(): Promise<void> {
    setBusy(true);
    await dispatch(addToWardrobe(source)).catch(showError);
    setBusy(false);
  }

  return saved ? (
    <Button
      kind="secondary"
      icon="check"
      label={t('offers.inWardrobe')}
      onPress={() => navigation.navigate('WardrobeItem', { id: saved.id })}
    />
  ) : (
    <Button kind={kind} icon="hanger" label={t('offers.addToWardrobe')} busy={busy} onPress={add} />
  );
}
