import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CenteredScreen } from '@/components/CenteredScreen';
import { EmptyView } from '@/components/EmptyView';
import { ErrorView } from '@/components/ErrorView';
import { IconButton } from '@/components/IconButton';
import { useCloseScreen } from '@/components/useCloseScreen';
import { spacing, useThemeColors } from '@/theme';

import type { MediaQuery } from '../mediaLists';

interface ViewerStatusProps {
  query: MediaQuery<unknown>;
  isConcurrentList: boolean;
}

/** What the viewer shows while it has no item: loading, an error, or why there is none. */
export function ViewerStatus({ query, isConcurrentList }: ViewerStatusProps): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const closeScreen = useCloseScreen();

  function renderStatus(): ReactNode {
    if (query.isError) {
      return <ErrorView error={query.error} onRetry={() => void query.refetch()} />;
    }
    if (query.isFetching || query.hasNextPage) {
      return <ActivityIndicator aria-label={t('common.loading')} color={colors.secondaryText} />;
    }
    const reason = isConcurrentList ? 'noConcurrent' : 'unavailable';
    return (
      <EmptyView
        icon={isConcurrentList ? 'people' : 'eyeOff'}
        title={t(`media.viewer.${reason}Title`)}
        message={t(`media.viewer.${reason}Message`)}
        action={{ label: t('common.back'), onPress: closeScreen }}
      />
    );
  }

  return (
    <CenteredScreen>
      {renderStatus()}
      <View style={[styles.close, { top: insets.top + spacing.xs }]}>
        <IconButton icon="close" label={t('common.close')} onPress={closeScreen} />
      </View>
    </CenteredScreen>
  );
}

const styles = StyleSheet.create({ close: { position: 'absolute', left: spacing.lg } });
