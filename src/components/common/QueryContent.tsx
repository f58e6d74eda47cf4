import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { LoadState } from '@/hooks/useBuild';
import { DURATION_MS } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { EmptyState } from './EmptyState';
import { PrimaryButton } from './PrimaryButton';

interface QueryContentProps<Data> {
  query: LoadState<Data>;
  /** Shown above the loading and error states, when the content brings its own header. */
  fallbackHeader?: ReactNode;
  children(data: Data): ReactNode;
}

/** Shows a local query's data, or else its loading or error state. */
export function QueryContent<Data>({
  query,
  fallbackHeader,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined && query.error === null) return children(query.data);
  return (
    <>
      {fallbackHeader}
      {query.error === null ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={TriangleAlert}
          title="Couldn’t load this"
          message="Your kits and progress are still on this phone."
        >
          <PrimaryButton label="Try again" icon={RotateCw} onPress={() => void query.refetch()} />
        </EmptyState>
      )}
    </>
  );
}

/** The spinner appears after a delay, so that a fast read does not flash it. */
function LoadingState(): ReactElement {
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DURATION_MS.normal);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.loading}>
      {isVisible && <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
