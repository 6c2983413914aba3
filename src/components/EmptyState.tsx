import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export const EmptyState = ({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps) => (
  <Card style={styles.card}>
    <IconCircle icon={icon} tone={tone} size={88} />
    <View style={styles.text}>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText variant="detail" color="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
    </View>
    {action && <Button {...action} style={styles.action} />}
    {secondaryAction && (
      <Button variant="plain" size="compact" {...secondaryAction} />
    )}
  </Card>
);

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export const ErrorState = ({ title, message, onRetry }: ErrorStateProps) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="neutral"
      title={title ?? t('common.loadFailed')}
      message={message}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        variant: 'secondary',
        onPress: onRetry,
      }}
    />
  );
};

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 28,
    paddingHorizontal: spacing.xl,
  },
  text: { alignSelf: 'stretch', gap: spacing.xs },
  action: { paddingHorizontal: spacing.gutter },
});
