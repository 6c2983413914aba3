import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  DetailText,
  Icon,
  joinDetails,
  Touchable,
} from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme';
import { isSelectable } from './rowSelection';
import type { ImportRow } from './useImportRequest';

interface ImportRowItemProps {
  row: ImportRow;
  isSelected: boolean;
  onToggle: () => void;
}

export const ImportRowItem = ({
  row,
  isSelected,
  onToggle,
}: ImportRowItemProps) => {
  const { t } = useTranslation();
  const { formatPhone } = useFormatter();
  const contact = row.phoneE164 ? formatPhone(row.phoneE164) : row.email;
  const details = joinDetails([contact, row.address?.text]);
  const checkboxIcon = isSelected
    ? 'checkbox-marked'
    : 'checkbox-blank-outline';
  const problems = [
    ...(row.skipReason ? [t(`clientImport.skipReason.${row.skipReason}`)] : []),
    ...row.warnings.map(warning => t(`clientImport.warning.${warning}`)),
  ];

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      disabled={!isSelectable(row)}
      onPress={onToggle}
      style={styles.row}
    >
      <Icon
        name={isSelectable(row) ? checkboxIcon : 'cancel'}
        size={24}
        color={isSelected ? 'primary' : 'borderStrong'}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {row.name || t('clientImport.preview.row', { number: row.rowNumber })}
        </AppText>
        {details ? <DetailText>{details}</DetailText> : null}
        {row.matchedClientName ? (
          <AppText variant="detail" color="primary">
            {t('clientImport.preview.match', { name: row.matchedClientName })}
          </AppText>
        ) : null}
        {problems.map(problem => (
          <AppText key={problem} variant="detail" color="travelText">
            {problem}
          </AppText>
        ))}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
