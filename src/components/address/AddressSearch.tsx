import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';

import { spacing } from '../../theme';
import type { FieldFrameProps } from '../FieldFrame';
import { Icon } from '../Icon';
import { SearchField } from '../TextField';
import {
  isApproximate,
  type AddressInput,
  type AddressSuggestion,
} from './addressInput';
import { ApproximateConfirmation } from './ApproximateConfirmation';
import { NearbySuggestions } from './NearbySuggestions';
import { QuerySuggestions } from './QuerySuggestions';

const MAX_QUERY_LENGTH = 300;

interface AddressSearchProps extends FieldFrameProps {
  label: string;
  input: AddressInput;
  isLabelHidden?: boolean;
  autoFocus?: boolean;
  inputRef?: Ref<TextInput>;
  onChangeQuery: (query: string) => void;
  /** Called for an approximate suggestion only after the user confirms it. */
  onSelect: (suggestion: AddressSuggestion) => void;
}

export const AddressSearch = ({
  input: { query, address },
  isLabelHidden = false,
  inputRef,
  onChangeQuery,
  onSelect,
  ...fieldProps
}: AddressSearchProps) => {
  const { t } = useTranslation();
  const [unconfirmed, setUnconfirmed] = useState<AddressSuggestion | null>(
    null,
  );

  const selectSuggestion = (suggestion: AddressSuggestion) => {
    if (isApproximate(suggestion)) {
      Keyboard.dismiss();
      setUnconfirmed(suggestion);
    } else {
      onSelect(suggestion);
    }
  };

  const renderSuggestions = () => {
    if (unconfirmed) {
      return (
        <ApproximateConfirmation
          suggestion={unconfirmed}
          onCancel={() => setUnconfirmed(null)}
          onConfirm={() => {
            setUnconfirmed(null);
            onSelect(unconfirmed);
          }}
        />
      );
    }
    return query.trim() ? (
      <QuerySuggestions query={query.trim()} onSelect={selectSuggestion} />
    ) : (
      <NearbySuggestions onSelect={selectSuggestion} />
    );
  };

  return (
    <View style={styles.stack}>
      <SearchField
        {...fieldProps}
        ref={inputRef}
        isLabelHidden={isLabelHidden}
        leading={
          address ? (
            <Icon name="map-marker-check-outline" color="primary" />
          ) : undefined
        }
        placeholder={t('address.placeholder')}
        autoCapitalize="words"
        autoComplete="street-address"
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={text => {
          setUnconfirmed(null);
          onChangeQuery(text);
        }}
      />
      {!address && renderSuggestions()}
    </View>
  );
};

const styles = StyleSheet.create({ stack: { gap: spacing.md } });
