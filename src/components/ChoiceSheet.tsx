import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';
import { normalizeSearchText } from '../utils/text';
import { AppText } from './AppText';
import { Divider } from './Card';
import { ChoiceRow, type Choice } from './ChoiceRow';
import { Sheet } from './Sheet';
import { SearchField } from './TextField';

interface ChoiceListProps<Value> {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

interface ChoiceSheetProps<Value> extends ChoiceListProps<Value> {
  isOpen: boolean;
  /** Also called after a choice. */
  onClose: () => void;
  title: string;
  /** For long lists: adds a search field and virtualizes the rows. */
  isSearchable?: boolean;
}

const renderChoice = <Value,>(
  { value: optionValue, ...option }: Choice<Value>,
  { value, onChange }: ChoiceListProps<Value>,
) => (
  <ChoiceRow
    {...option}
    isSelected={optionValue === value}
    onPress={() => onChange(optionValue)}
  />
);

const SearchableChoiceList = <Value,>(props: ChoiceListProps<Value>) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const normalizedQuery = normalizeSearchText(query.trim());
  const matches = props.options
    .filter(({ label, description = '' }) =>
      normalizeSearchText(`${label} ${description}`).includes(normalizedQuery),
    )
    .sort(
      (a, b) =>
        Number(b.value === props.value) - Number(a.value === props.value),
    );

  return (
    <>
      <View style={styles.gutter}>
        <SearchField
          label={t('common.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <BottomSheetFlatList
        data={matches}
        keyExtractor={(option: Choice<Value>) => String(option.value)}
        renderItem={({ item }: { item: Choice<Value> }) =>
          renderChoice(item, props)
        }
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.empty}>
            {t('common.noMatches')}
          </AppText>
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[
          styles.gutter,
          { paddingBottom: insets.bottom },
        ]}
      />
    </>
  );
};

export const ChoiceSheet = <Value,>({
  isOpen,
  onClose,
  title,
  isSearchable = false,
  options,
  value,
  onChange,
}: ChoiceSheetProps<Value>) => {
  const listProps = {
    options,
    value,
    onChange: (chosenValue: Value) => {
      onClose();
      onChange(chosenValue);
    },
  };

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      isFullHeight={isSearchable}
    >
      {isSearchable ? (
        <SearchableChoiceList {...listProps} />
      ) : (
        <View role="radiogroup">
          {options.map((option, index) => (
            <Fragment key={String(option.value)}>
              {index > 0 && <Divider />}
              {renderChoice(option, listProps)}
            </Fragment>
          ))}
        </View>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  gutter: { paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
  empty: { padding: spacing.xl },
});
