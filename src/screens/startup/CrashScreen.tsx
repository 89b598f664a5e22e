import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { RefreshCwIcon, TriangleAlertIcon } from '../../design/icons';
import type { Platform } from '../../services/platform';

/** Shows no detail of the error, whose message could contain a credential. */
export function CrashScreen({
  platform,
  onRestart,
}: {
  platform: Platform;
  onRestart: () => void;
}) {
  const { t } = useTranslation();
  // An error in the first render happens while the splash screen still covers the app.
  useEffect(() => platform.hideSplashScreen(), [platform]);
  return (
    <Screen>
      <ScreenScrollView bottomInset={0}>
        <EmptyState
          icon={TriangleAlertIcon}
          color="danger"
          title={t('crash.title')}
          body={t('crash.body')}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button icon={RefreshCwIcon} label={t('crash.restart')} onPress={onRestart} />
      </ScreenFooter>
    </Screen>
  );
}
