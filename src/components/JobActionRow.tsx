import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { JobProgress } from '../hooks/useJobProgress';
import { Columns } from './Columns';

/**
 * The buttons of a job's current status. A status change replaces them at once, so they ignore
 * touches during its cooldown: the second tap of a double tap would press the next action.
 */
export const JobActionRow = ({
  progress,
  children,
}: PropsWithChildren<{ progress: JobProgress }>) => (
  <View style={progress.isCoolingDown && styles.inert}>
    <Columns>{children}</Columns>
  </View>
);

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
