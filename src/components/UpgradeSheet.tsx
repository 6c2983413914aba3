import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { ConfirmationSheet } from './ConfirmationSheet';
import { Icon } from './Icon';

export type ProFeature = 'jobs' | 'services' | 'booking' | 'branding';

const BENEFITS = ['unlimited', 'booking', 'branding'] as const;

export const ProBenefitList = () => {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {BENEFITS.map(benefit => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="check-circle" size={22} color="success" />
          <AppText style={styles.benefitText}>
            {t(`upgrade.benefits.${benefit}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
};

interface UpgradeSheetProps {
  isOpen: boolean;
  onClose: () => void;
  feature: ProFeature;
}

export const UpgradeSheet = ({
  isOpen,
  onClose,
  feature,
}: UpgradeSheetProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      icon="rocket-launch-outline"
      title={t(`upgrade.${feature}.title`)}
      message={t(`upgrade.${feature}.message`)}
      confirmLabel={t('upgrade.action')}
      cancelLabel={t('common.notNow')}
      onConfirm={() => {
        onClose();
        navigation.navigate('Plan');
      }}
    >
      <ProBenefitList />
    </ConfirmationSheet>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.lg, paddingBottom: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});
