import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../hooks/useApiQuery';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { SkeletonList } from '../Skeleton';
import type { AddressSuggestion } from './addressInput';
import { SearchFailure } from './SearchFailure';
import { SuggestionList } from './SuggestionList';

const DEBOUNCE_MS = 150;
// At most a house number and one letter, which is too little to search for.
const UNFINISHED_QUERY = /^[\d-]*\s*\D?$/;

interface QuerySuggestionsProps {
  query: string;
  onSelect: (suggestion: AddressSuggestion) => void;
}

export const QuerySuggestions = ({
  query,
  onSelect,
}: QuerySuggestionsProps) => {
  const { t } = useTranslation();
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_MS);
  const { data, previousData, error, refetch } = useApiQuery(
    '/addresses',
    { query: { query: debouncedQuery } },
    { skip: UNFINISHED_QUERY.test(debouncedQuery) },
  );
  // The last answer stays visible until the next arrives, so that the list does not flicker.
  const answer = data ?? previousData;

  if (UNFINISHED_QUERY.test(query)) {
    return (
      <AppText variant="detail" color="textSecondary">
        {t('address.keepTyping')}
      </AppText>
    );
  }
  if (error) {
    return <SearchFailure error={error} onRetry={refetch} />;
  }
  if (!answer) {
    return <SkeletonList rowCount={2} />;
  }
  if (answer.items.length === 0) {
    const areas = answer.coveredAreas.join(', ');
    return (
      <Banner
        tone="travel"
        icon="map-marker-question-outline"
        title={t('address.notFound')}
        message={
          areas ? t('address.notFoundHint', { areas }) : t('address.noAreas')
        }
      />
    );
  }
  return <SuggestionList suggestions={answer.items} onSelect={onSelect} />;
};
