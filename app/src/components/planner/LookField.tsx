import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { type SavedLook, selectLooks } from '../../store/records';
import { space } from '../../styles/theme';
import { Button } from '../common/Button';
import { Labelled } from '../common/Choices';
import { Sheet } from '../common/Sheet';
import { LookGrid } from '../looks/LookGrid';
import { LookTile } from '../looks/LookTile';

interface Props {
  saved?: SavedLook;
  onChoose(saved: SavedLook | undefined): void;
  onCreate(): void;
  onEdit(saved: SavedLook): void;
}

export function LookField({ saved, onChoose, onCreate, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const looks = useAppSelector(selectLooks);
  const [choosing, setChoosing] = useState(false);
  return (
    <Labelled label={t('looks.look')}>
      <View style={styles.columns}>
        {saved && (
          <View style={styles.look}>
            <LookTile saved={saved} onPress={() => onEdit(saved)} />
          </View>
        )}
        <View style={styles.actions}>
          {looks.length > 0 && (
            <Button kind="secondary" label={t('planner.chooseLook')} onPress={() => setChoosing(true)} />
          )}
          <Button kind="secondary" label={t('looks.new')} onPress={onCreate} />
          {saved && <Button kind="plain" label={t('common.remove')} onPress={() => onChoose(undefined)} />}
        </View>
      </View>
      {choosing && (
        <Sheet
          title={t('planner.chooseLook')}
          height={0.85}
          scroll={false}
          onClose={() => setChoosing(false)}
        >
          <LookGrid
            looks={looks}
            onPress={(chosen) => {
              setChoosing(false);
              onChoose(chosen);
            }}
          />
        </Sheet>
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.md },
  look: { width: 150 },
  actions: { flex: 1, gap: space.sm },
});
