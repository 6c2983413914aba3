import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '../../components';
import { spacing } from '../../theme';
import type { DateRange } from './earningsPeriod';
import { useRangeLabel } from './useRangeLabel';

interface SelectionStepperProps {
  unit: 'day' | 'month';
  range: DateRange;
  previousRange: DateRange | undefined;
  nextRange: DateRange | undefined;
  onSelect: (range: DateRange) => void;
}

/** Names the chart's selected bar, with full-size buttons that select its neighbors. */
export const SelectionStepper = ({
  unit,
  range,
  previousRange,
  nextRange,
  onSelect,
}: SelectionStepperProps) => {
  const { t } = useTranslation();
  const getRangeLabel = useRangeLabel();

  return (
    <View style={styles.row}>
      <IconButton
        variant="tinted"
        icon="chevron-left"
        label={t(`earnings.previous.${unit}`)}
        isDisabled={!previousRange}
        onPress={() => previousRange && onSelect(previousRange)}
      />
      <AppText
        variant="label"
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {getRangeLabel(range)}
      </AppText>
      <IconButton
        variant="tinted"
        icon="chevron-right"
        label={t(`earnings.next.${unit}`)}
        isDisabled={!nextRange}
        onPress={() => nextRange && onSelect(nextRange)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
