import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { startDrag } from '../components/photo/boxDrag';
import { BoxHandles } from '../components/photo/BoxHandles';
import { boxRect, placeIn, type Point, type Size } from '../components/photo/geometry';
import { PhotoStage } from '../components/photo/PhotoStage';
import type { DragSession } from '../components/photo/useStageGesture';
import { useViewport } from '../components/photo/useViewport';
import { ZoomButton } from '../components/photo/ZoomButton';
import { RelabelSheet } from '../components/results/RelabelSheet';
import { useBoxEditing } from '../components/results/useBoxEditing';
import { useScanPhoto } from '../components/scan/useScanPhoto';
import type { ScreenProps } from '../navigation/types';
import { useAppSelector } from '../store/hooks';
import { garmentName } from '../store/records';
import { selectScan, selectScanResult } from '../store/scans/slice';
import { space } from '../styles/theme';

export function BoxEditorScreen({ navigation, route }: ScreenProps<'BoxEditor'>): ReactElement {
  const { t } = useTranslation();
  const { scanId } = route.params;
  const uri = useScanPhoto(useAppSelector((state) => selectScan(state, scanId)));
  const result = useAppSelector((state) => selectScanResult(state, scanId));
  const [stage, setStage] = useState<Size>();
  const viewport = useViewport(stage ?? { width: 1, height: 1 }, result ? result.width / result.height : 1);
  const editing = useBoxEditing(scanId);
  const [relabelling, setRelabelling] = useState(false);
  const { selectedId, draft, busy } = editing;
  const selected = result?.items.find(({ id }) => id === selectedId);
  const handled = draft ?? selected?.box;
  const items =
    result?.items.map((item) => (item === selected && draft ? { ...item, box: draft } : item)) ?? [];

  function onDrag(start: Point): DragSession {
    if (busy) return { move: () => undefined };
    const { drawsNew, boxAt } = startDrag(viewport.photo, start, selected?.box);
    let box = boxAt(start);
    if (drawsNew) editing.select(undefined);
    return {
      move: (finger) => editing.setDraft((box = boxAt(finger))),
      end(completed) {
        if (!completed) editing.setDraft(undefined);
        else if (selected && !drawsNew) editing.change(selected, { box });
        else editing.add({ box });
      },
    };
  }

  /** For those who cannot drag: a box over the middle of what is in view. */
  function addCentredBox(): void {
    const { photo, visible } = viewport;
    const corner = placeIn(photo, { x: visible.x + visible.width / 4, y: visible.y + visible.height / 4 });
    editing.add({
      box: { ...corner, w: visible.width / photo.width / 2, h: visible.height / photo.height / 2 },
    });
  }

  const tool = { kind: 'secondary', disabled: busy, style: styles.fill } as const;
  return (
    <Screen
      back
      title={selected ? garmentName(selected) : t('results.editBoxes')}
      actions={<ZoomButton viewport={viewport} focus={selected?.box} />}
      footer={
        <>
          <Text variant="caption" color="muted" centered style={styles.hint}>
            {t(selected ? 'results.adjustHint' : 'results.drawHint')}
          </Text>
          <View style={styles.tools}>
            {selected ? (
              <>
                <Button
                  {...tool}
                  icon="tag-outline"
                  label={t('results.relabel')}
                  onPress={() => setRelabelling(true)}
                />
                <IconButton
                  fill="tile"
                  color="danger"
                  disabled={busy}
                  icon="trash-can-outline"
                  label={t('common.remove')}
                  onPress={() => editing.remove(selected)}
                />
              </>
            ) : (
              <Button {...tool} icon="plus" label={t('results.drawBox')} onPress={addCentredBox} />
            )}
          </View>
          <Button label={t('common.done')} busy={busy} onPress={navigation.goBack} />
        </>
      }
    >
      <View
        style={styles.room}
        onLayout={({ nativeEvent: { layout } }) => setStage({ width: layout.width, height: layout.height })}
      >
        {stage && (
          <View style={StyleSheet.absoluteFill}>
            <PhotoStage
              {...{ viewport, uri, items, selectedId, onDrag }}
              onSelect={({ id }) => busy || editing.select(id === selectedId ? undefined : id)}
            >
              {handled && <BoxHandles rect={boxRect(viewport.photo, handled)} busy={busy} />}
            </PhotoStage>
          </View>
        )}
      </View>
      {relabelling && selected && (
        <RelabelSheet
          item={selected}
          onClose={() => setRelabelling(false)}
          onSave={(label) => {
            setRelabelling(false);
            editing.change(selected, label);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, marginHorizontal: space.edge },
  fill: { flexGrow: 1, flexShrink: 1 },
  // Three lines whichever hint it is, so that the photo does not shift under the finger.
  hint: { minHeight: 51 },
  tools: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
