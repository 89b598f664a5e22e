import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { ValueRow } from '../../components/ValueRow';
import type { AccessKey } from '../../domain/accessKey';
import { useServerState } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';

export function KeyFacts({ serverId, accessKey }: { serverId: string; accessKey: AccessKey }) {
  const { t } = useTranslation();
  const { formatNumber, formatTunnelTime } = useFormatter();
  const history = useServerState(serverId, entry => entry.keyHistory);
  const totals = history?.totalsByKeyId.get(accessKey.id);
  const window = history === null ? '' : t(`time.window.${history.window}`);
  return (
    <RowGroup>
      {totals && (
        <ValueRow
          label={t('keyDetail.tunnelTime', { window })}
          value={formatTunnelTime(totals.tunnelSeconds)}
        />
      )}
      {totals && (
        <ValueRow
          label={t('keyDetail.peakDevices', { window })}
          value={formatNumber(totals.peakDeviceCount)}
        />
      )}
      <ValueRow label={t('keyDetail.port')} value={String(accessKey.port)} />
      <ValueRow label={t('keyDetail.cipher')} value={accessKey.method} />
    </RowGroup>
  );
}
