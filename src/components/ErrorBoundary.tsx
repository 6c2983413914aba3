import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

const CrashScreen = ({ onRestart }: { onRestart: () => void }) => {
  const { t } = useTranslation();
  return (
    <Screen contentStyle={styles.content}>
      <EmptyState
        icon="car-wrench"
        tone="travel"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.action'), onPress: onRestart }}
      />
    </Screen>
  );
};

/** After a rendering error, offers to mount its children again. React reports the error. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
