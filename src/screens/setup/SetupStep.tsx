import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Screen, ScreenHeader } from '../../components';
import { createThemedStyles, radii, spacing } from '../../theme';

const STEPS = ['profile', 'location', 'logo'] as const;

interface SetupStepProps {
  step: (typeof STEPS)[number];
  isIntroHidden?: boolean;
  onBack: () => void;
  footer: ReactNode;
}

export const SetupStep = ({
  step,
  isIntroHidden = false,
  onBack,
  footer,
  children,
}: PropsWithChildren<SetupStepProps>) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const stepIndex = STEPS.indexOf(step);
  const title = t('setup.progress', {
    step: stepIndex + 1,
    total: STEPS.length,
  });

  return (
    <Screen
      header={<ScreenHeader title={title} onBack={onBack} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <View style={styles.progress}>
        {STEPS.map((name, index) => (
          <View
            key={name}
            style={[
              styles.segment,
              index <= stepIndex && styles.reachedSegment,
            ]}
          />
        ))}
      </View>
      {!isIntroHidden && (
        <View style={styles.intro}>
          <AppText role="heading" variant="title">
            {t(`setup.${step}.title`)}
          </AppText>
          <AppText color="textSecondary">{t(`setup.${step}.message`)}</AppText>
        </View>
      )}
      {children}
    </Screen>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: spacing.lg },
  progress: { flexDirection: 'row', gap: 6 },
  segment: {
    flex: 1,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  reachedSegment: { backgroundColor: colors.primary },
  intro: { gap: spacing.xs },
}));
