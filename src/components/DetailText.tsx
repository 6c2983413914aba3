import { StyleSheet, View } from 'react-native';

import { typography } from '../theme';
import { AppText, type AppTextProps } from './AppText';
import { useFontScale } from './useFontScale';

const SEPARATOR = ' · ';

/** Joins the non-empty `details` as "a · b". */
export const joinDetails = (
  details: (string | false | null | undefined)[],
): string => details.filter(Boolean).join(SEPARATOR);

interface DetailTextProps extends Pick<AppTextProps, 'variant' | 'color'> {
  children: string;
}

/**
 * Left-aligned "a · b" text that wraps between details. Each detail follows a separator cell,
 * and the cell at the start of a line is clipped, so no line starts or ends with a dot.
 */
export const DetailText = ({
  variant = 'detail',
  color = 'textSecondary',
  children,
}: DetailTextProps) => {
  const fontScale = useFontScale();
  const textProps = { variant, color };
  const details = children.split(SEPARATOR);
  if (details.length === 1) {
    return <AppText {...textProps}>{children}</AppText>;
  }

  const cellWidth = typography[variant].fontSize * fontScale;
  return (
    <View style={styles.clip}>
      <View style={[styles.lines, { marginLeft: -cellWidth }]}>
        {details.map((detail, index) => (
          <View key={index} style={styles.detail}>
            <AppText
              {...textProps}
              aria-hidden
              align="center"
              style={{ minWidth: cellWidth }}
            >
              {index > 0 && SEPARATOR}
            </AppText>
            <AppText {...textProps} style={styles.text}>
              {detail}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  lines: { flexDirection: 'row', flexWrap: 'wrap' },
  detail: { flexDirection: 'row', flexShrink: 1 },
  text: { flexShrink: 1 },
});
