import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import type { AddressSuggestion } from './addressInput';
import { SuggestionRow } from './SuggestionList';

interface ApproximateConfirmationProps {
  suggestion: AddressSuggestion;
  onConfirm: () => void;
  onCancel: () => void;
}

export const ApproximateConfirmation = ({
  suggestion,
  onConfirm,
  onCancel,
}: ApproximateConfirmationProps) => {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <SuggestionRow suggestion={suggestion} />
      <AppText
        aria-live="polite"
        variant="detail"
        color="textSecondary"
        style={styles.explanation}
      >
        {suggestion.precision === 'interpolated'
          ? t('address.confirmInterpolated')
          : t('address.confirmStreet')}
      </AppText>
      <Button
        variant="secondary"
        size="compact"
        label={t('address.confirm')}
        onPress={onConfirm}
      />
      <Button
        variant="plain"
        size="compact"
        label={t('address.chooseAnother')}
        onPress={onCancel}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  explanation: { marginBottom: spacing.md },
});
