import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface SheetIntroProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
}

/** The centered icon, title and message of a sheet that asks a question. */
export const SheetIntro = ({ icon, tone, title, message }: SheetIntroProps) => (
  <View style={styles.intro}>
    <IconCircle icon={icon} tone={tone} size={64} />
    <AppText role="heading" variant="title" align="center" style={styles.text}>
      {title}
    </AppText>
    {message ? (
      <AppText color="textSecondary" align="center" style={styles.text}>
        {message}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  text: { alignSelf: 'stretch' },
});
