import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { CircleAlertIcon } from '../../design/icons';
import { sizes, spacing } from '../../design/tokens';
import { useServerState } from '../../hooks/useAppState';
import { describeError } from '../../i18n/errorMessages';
import { TabScrollView } from './TabScrollView';
import { useConnectionProblem } from './useConnectionProblem';
import { useRetryAction } from './useRetryAction';

const NAME_WIDTHS = ['56%', '42%', '64%', '34%', '48%'] as const;

function KeyListSkeleton() {
  return (
    <Skeleton>
      <Card style={styles.summary} />
      <Card radius="row" style={styles.toolbar} />
      {NAME_WIDTHS.map((width, index) => (
        <Card
          key={width}
          radius="row"
          style={[styles.row, { opacity: 1 - index / NAME_WIDTHS.length }]}
        >
          <SkeletonBlock width={sizes.avatar} height={sizes.avatar} />
          <View style={styles.lines}>
            <SkeletonBlock width={width} />
            <SkeletonBlock width="30%" height={spacing.sm} />
            <SkeletonBlock height={sizes.bar} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

/** Fills a tab until the server's first key list arrives: a skeleton, or why there is no list. */
export function KeysPlaceholder({ serverId }: { serverId: string }) {
  const { t } = useTranslation();
  const connectionProblem = useConnectionProblem(serverId);
  const keysError = useServerState(serverId, entry => entry.keysError);
  const action = useRetryAction(serverId);
  const problem =
    connectionProblem ??
    (keysError &&
      ({
        ...describeError(t, keysError),
        color: 'danger',
        icon: CircleAlertIcon,
        action,
      } as const));

  return (
    <TabScrollView serverId={serverId}>
      {problem === null ? (
        <KeyListSkeleton />
      ) : (
        <EmptyState {...problem}>
          {problem.action && <Button {...problem.action} style={styles.action} />}
        </EmptyState>
      )}
    </TabScrollView>
  );
}

const styles = StyleSheet.create({
  summary: { height: sizes.tabBar, marginBottom: spacing.xs },
  toolbar: { height: sizes.field, marginBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  action: { paddingHorizontal: spacing.xxxl },
});
