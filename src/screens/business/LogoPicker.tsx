import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Banner, Icon, ProgressBar, Touchable } from '../../components';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useBusiness } from '../../hooks/useRecords';
import { isRetryable, type ApiFailure } from '../../services/api/errors';
import { createThemedStyles, radii, spacing } from '../../theme';
import type { LogoUpload } from './useLogoUpload';

export const LogoPicker = ({
  upload,
  size,
}: {
  upload: LogoUpload;
  size: number;
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { logoUrl } = useBusiness();

  return (
    <View style={[styles.picker, { width: size }]}>
      <Touchable
        aria-label={t(logoUrl ? 'business.logo.change' : 'business.logo.add')}
        disabled={upload.isUploading}
        onPress={upload.pickLogo}
        style={[
          styles.circle,
          logoUrl ? styles.filled : styles.empty,
          { height: size },
        ]}
      >
        {logoUrl ? (
          <Image
            source={{ uri: logoUrl }}
            resizeMode="contain"
            style={styles.image}
          />
        ) : (
          <Icon name="image-plus-outline" size={size * 0.38} color="primary" />
        )}
      </Touchable>
      {upload.isUploading && (
        <ProgressBar
          progress={upload.progress}
          label={t('business.logo.uploading')}
        />
      )}
    </View>
  );
};

interface LogoErrorBannerProps {
  error: ApiFailure;
  onRetry?: () => void;
}

export const LogoErrorBanner = ({ error, onRetry }: LogoErrorBannerProps) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <Banner
      tone="error"
      title={t('business.logo.failed')}
      message={
        isRetryable(error)
          ? t('business.logo.checkConnection')
          : getErrorMessage(error)
      }
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { alignSelf: 'center', gap: spacing.md },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  empty: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  filled: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  image: { width: '100%', height: '100%' },
}));
