import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import { Field } from '../common/Field';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { EmptyState } from '../common/States';

export interface Choice<Value> {
  value: Value;
  title: string;
  detail?: string;
}

export interface Choosing<Value> {
  selected: Value;
  onPick(value: Value): void;
  onClose(): void;
}

interface Props<Value> extends Choosing<Value> {
  title: string;
  choices: Choice<Value>[];
}

const LONG_LIST = 10;

const plain = (words: string): string =>
  words
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Picks one of a list. A long list can be searched, and starts with the present choice. */
export function ChoiceSheet<Value extends string | null>({
  title,
  choices,
  selected,
  onPick,
  onClose,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');

  const row = ({ value, ...words }: Choice<Value>): ReactElement => (
    <Row
      key={value}
      {...words}
      end={value === selected ? <Icon name="check" /> : null}
      onPress={() => {
        onClose();
        onPick(value);
      }}
    />
  );

  if (choices.length < LONG_LIST) {
    return (
      <Sheet title={title} onClose={onClose}>
        {choices.map(row)}
      </Sheet>
    );
  }

  const found = choices
    .filter((choice) =>
      plain([choice.title, choice.detail, choice.value].join(' ')).includes(plain(search.trim())),
    )
    .sort((a, b) => Number(b.value === selected) - Number(a.value === selected));
  return (
    <Sheet title={title} onClose={onClose} height={0.85} scroll={false}>
      <View style={styles.search}>
        <Field
          hideLabel
          label={t('common.search')}
          placeholder={t('common.search')}
          value={search}
          onChangeText={setSearch}
          autoCorrect={false}
        />
      </View>
      <FlatList
        data={found}
        keyExtractor={({ value }) => String(value)}
        renderItem={({ item }) => row(item)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyState icon="magnify" title={t('wardrobe.nothingFound')} />}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.edge, paddingBottom: space.sm },
  list: { gap: space.sm, padding: space.edge, paddingTop: space.xs },
});
