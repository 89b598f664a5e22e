import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RefreshCwIcon, TriangleAlertIcon } from '../../design/icons';
import type { Platform } from '../../services/platform';
import { FailureScreen } from './FailureScreen';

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
    <FailureScreen
      icon={TriangleAlertIcon}
      color="danger"
      title={t('crash.title')}
      body={t('crash.body')}
    >
      <Button icon={RefreshCwIcon} label={t('crash.restart')} onPress={onRestart} />
    </FailureScreen>
  );
}
