import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { BanIcon, PauseIcon } from '../../design/icons';
import type { LimitState } from '../../domain/limits';

/** Explains why a key cannot connect, and what restores its access. */
export function KeyStateBanner({ limitState }: { limitState: LimitState }) {
  const { t } = useTranslation();
  switch (limitState) {
    case 'paused':
      return (
        <Banner
          color="info"
          icon={PauseIcon}
          title={t('key.paused')}
          body={t('keyDetail.pausedBody')}
        />
      );
    case 'overLimit':
      return (
        <Banner
          color="danger"
          icon={BanIcon}
          title={t('key.overLimit')}
          body={t('keyDetail.overLimitBody')}
        />
      );
    case 'blockedByDefault':
      return (
        <Banner
          color="danger"
          icon={BanIcon}
          title={t('key.blockedByDefault')}
          body={t('keyDetail.blockedBody')}
        />
      );
    default:
      return null;
  }
}
