import { useTranslation } from 'react-i18next';
import { CircleAlertIcon } from '../design/icons';
import type { OperationError } from '../domain/result';
import { describeError } from '../i18n/errorMessages';
import { Banner, type BannerProps } from './Banner';

interface Props {
  error: OperationError | null;
  /** Names the operation that failed, where the surroundings do not. */
  title?: string;
  action?: BannerProps['action'];
}

export function ErrorBanner({ error, title, action }: Props) {
  const { t } = useTranslation();
  if (error === null) {
    return null;
  }
  const message = describeError(t, error);
  const body = title === undefined ? message.body : `${message.title}. ${message.body}`;
  return (
    <Banner
      color="danger"
      icon={CircleAlertIcon}
      title={title ?? message.title}
      body={body}
      action={action}
    />
  );
}
