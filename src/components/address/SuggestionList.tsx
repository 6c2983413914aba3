import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { ListCard } from '../Card';
import { joinDetails } from '../DetailText';
import { ListRow } from '../ListRow';
import { isApproximate, type AddressSuggestion } from './addressInput';

interface SuggestionRowProps {
  suggestion: AddressSuggestion;
  onPress?: () => void;
}

export const SuggestionRow = ({ suggestion, onPress }: SuggestionRowProps) => {
  const { t } = useTranslation();
  const { formatAddress } = useFormatter();
  const isExact = !isApproximate(suggestion);
  const details = [suggestion.locality, !isExact && t('address.approximate')];

  return (
    <ListRow
      title={formatAddress(suggestion)}
      subtitle={joinDetails(details)}
      icon={isExact ? 'map-marker-outline' : 'map-marker-radius-outline'}
      tone={isExact ? 'primary' : 'travel'}
      trailing={null}
      onPress={onPress}
    />
  );
};

interface SuggestionListProps {
  suggestions: AddressSuggestion[];
  onSelect: (suggestion: AddressSuggestion) => void;
}

export const SuggestionList = ({
  suggestions,
  onSelect,
}: SuggestionListProps) => (
  <ListCard>
    {suggestions.map(suggestion => (
      <SuggestionRow
        key={`${suggestion.text} ${suggestion.lat} ${suggestion.lng}`}
        suggestion={suggestion}
        onPress={() => onSelect(suggestion)}
      />
    ))}
  </ListCard>
);
