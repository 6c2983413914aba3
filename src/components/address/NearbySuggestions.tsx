import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useApiQuery } from '../../hooks/useApiQuery';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import type { Coordinates } from '../../services/deviceServices';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { SkeletonList } from '../Skeleton';
import type { AddressSuggestion } from './addressInput';
import { SearchFailure } from './SearchFailure';
import { SuggestionList } from './SuggestionList';

type LocationState =
  | { status: 'idle' | 'locating' | 'denied' | 'unavailable' }
  | { status: 'located'; position: Coordinates };

interface NearbySuggestionsProps {
  onSelect: (suggestion: AddressSuggestion) => void;
}

const SuggestionsAtPosition = ({
  position,
  onSelect,
}: NearbySuggestionsProps & { position: Coordinates }) => {
  const { t } = useTranslation();
  const { data, error, refetch } = useApiQuery('/addresses/nearby', {
    query: position,
  });

  if (error) {
    return <SearchFailure error={error} onRetry={refetch} />;
  }
  if (!data) {
    return <SkeletonList rowCount={2} />;
  }
  if (data.items.length === 0) {
    const areas = data.coveredAreas.join(', ');
    return (
      <Banner
        tone="travel"
        icon="map-marker-question-outline"
        title={t('address.noneNearby')}
        message={
          areas ? t('address.noneNearbyHint', { areas }) : t('address.noAreas')
        }
      />
    );
  }
  return (
    <>
      <AppText role="heading" variant="label" color="textSecondary">
        {t('address.nearby')}
      </AppText>
      <SuggestionList suggestions={data.items} onSelect={onSelect} />
    </>
  );
};

/** "Use my current location", followed by the addresses around the phone. */
export const NearbySuggestions = ({ onSelect }: NearbySuggestionsProps) => {
  const { t } = useTranslation();
  const { location, externalApps } = useDeviceServices();
  const [state, setState] = useState<LocationState>({ status: 'idle' });

  const locatePhone = async () => {
    Keyboard.dismiss();
    setState({ status: 'locating' });
    if ((await location.requestPermission()) !== 'granted') {
      setState({ status: 'denied' });
      return;
    }
    const position = await location.getPosition();
    setState(
      position ? { status: 'located', position } : { status: 'unavailable' },
    );
  };

  if (state.status === 'located') {
    return (
      <SuggestionsAtPosition position={state.position} onSelect={onSelect} />
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        size="compact"
        icon="crosshairs-gps"
        label={t('address.useCurrentLocation')}
        isLoading={state.status === 'locating'}
        onPress={locatePhone}
      />
      {state.status === 'denied' && (
        <Banner
          tone="neutral"
          icon="crosshairs-off"
          title={t('address.locationDenied')}
          message={t('address.locationDeniedHint')}
          action={{
            label: t('address.openSettings'),
            onPress: () => externalApps.openAppSettings(),
          }}
        />
      )}
      {state.status === 'unavailable' && (
        <Banner
          tone="neutral"
          icon="crosshairs-question"
          title={t('address.locationUnavailable')}
          message={t('address.locationUnavailableHint')}
        />
      )}
    </>
  );
};
