import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet, ListRow, type IconName } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import type { AvailabilityEditor } from './useAvailabilityEditor';

const HOUR = 60;
const DAY = 24 * HOUR;

const RULES = {
  minNoticeMin: {
    icon: 'timer-sand',
    values: [0, HOUR, 3 * HOUR, 6 * HOUR, 12 * HOUR, DAY, 2 * DAY, 7 * DAY],
  },
  maxAdvanceDays: {
    icon: 'calendar-arrow-right',
    values: [7, 14, 30, 60, 90, 180, 365],
  },
  slotIntervalMin: { icon: 'clock-outline', values: [15, 30, 60] },
  maxTravelMin: {
    icon: 'map-marker-radius-outline',
    values: [10, 15, 20, 30, 45, 60, 90, 120],
  },
  changeCutoffMin: {
    icon: 'calendar-edit-outline',
    values: [0, 2 * HOUR, 6 * HOUR, 12 * HOUR, DAY, 2 * DAY, 3 * DAY],
  },
} satisfies Record<string, { icon: IconName; values: number[] }>;

type RuleName = keyof typeof RULES;
export const RULE_NAMES = Object.keys(RULES) as RuleName[];

interface BookingRuleRowProps {
  name: RuleName;
  editor: AvailabilityEditor;
  isReadOnly: boolean;
}

/** One numeric setting of the availability, chosen in a sheet. */
export const BookingRuleRow = ({
  name,
  editor,
  isReadOnly,
}: BookingRuleRowProps) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const value = editor.availability[name];

  const describeValue = (amount: number): string => {
    if (name === 'maxAdvanceDays') {
      return t('availability.maxAdvanceDays.value', { count: amount });
    }
    if (
      amount === 0 &&
      (name === 'minNoticeMin' || name === 'changeCutoffMin')
    ) {
      return t(`availability.${name}.zero`);
    }
    const duration =
      amount > DAY && amount % DAY === 0
        ? t('availability.dayCount', { count: amount / DAY })
        : formatDuration(amount);
    return t(`availability.${name}.value`, { duration });
  };

  return (
    <>
      <ListRow
        icon={RULES[name].icon}
        title={t(`availability.${name}.title`)}
        subtitle={describeValue(value)}
        onPress={isReadOnly ? undefined : () => setIsOpen(true)}
      />
      <ChoiceSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t(`availability.${name}.title`)}
        options={[...new Set([...RULES[name].values, value])]
          .sort((a, b) => a - b)
          .map(amount => ({ value: amount, label: describeValue(amount) }))}
        value={value}
        onChange={amount => editor.save({ [name]: amount })}
      />
    </>
  );
};
