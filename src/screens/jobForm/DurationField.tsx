import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';

const COMMON_DURATIONS_MIN = [
  15, 20, 30, 45, 60, 75, 90, 105, 120, 135, 150, 165, 180, 210, 240, 270, 300,
  330, 360, 420, 480, 540, 600, 720, 1440,
];

interface DurationFieldProps {
  value: number;
  onChange: (durationMin: number) => void;
}

export const DurationField = ({ value, onChange }: DurationFieldProps) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const options = [...new Set([...COMMON_DURATIONS_MIN, value])]
    .sort((a, b) => a - b)
    .map(minutes => ({ value: minutes, label: formatDuration(minutes) }));

  return (
    <ChoiceField
      label={t('jobForm.duration')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
};
