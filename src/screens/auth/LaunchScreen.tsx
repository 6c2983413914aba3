import { View } from 'react-native';

import { BrandMark } from '../../components';
import { createThemedStyles } from '../../theme';

/** Continues the native launch screen until the stored state is loaded. */
export const LaunchScreen = () => (
  <View style={useStyles().screen}>
    <BrandMark size={96} />
  </View>
);

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
