import { Image, StyleSheet } from 'react-native';

import { sizes, tones, type Tone } from '../theme';
import { AppText } from './AppText';
import { TintedCircle } from './IconCircle';

interface AvatarProps {
  name: string;
  /** Covers the initials once it has loaded. */
  imageUrl?: string | null;
  size?: number;
  /** By default, a tone that is stable for the name. */
  tone?: Tone;
}

const AVATAR_TONES: Tone[] = ['primary', 'success', 'travel'];

const getInitials = (name: string): string =>
  name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();

const getToneForName = (name: string): Tone => {
  const checksum = [...name].reduce(
    (sum, letter) => sum + letter.charCodeAt(0),
    0,
  );
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary';
};

export const Avatar = ({
  name,
  imageUrl,
  size = sizes.iconCircle,
  tone = getToneForName(name),
}: AvatarProps) => (
  <TintedCircle tone={tone} size={size}>
    <AppText
      variant="bodyStrong"
      color={tones[tone].foreground}
      allowFontScaling={false}
      style={{ fontSize: size * 0.37, lineHeight: size * 0.5 }}
    >
      {getInitials(name)}
    </AppText>
    {imageUrl ? (
      <Image source={{ uri: imageUrl }} style={StyleSheet.absoluteFill} />
    ) : null}
  </TintedCircle>
);
