import type { TFunction } from 'i18next';
import type { OperationError } from '../domain/result';

interface ErrorMessage {
  title: string;
  /** The cause, or what to do next. */
  body: string;
}

/** The only conversion from an `OperationError` to user text. */
export function describeError(t: TFunction, error: OperationError): ErrorMessage {
  const title = t(`error.${error.kind}.title`);
  switch (error.kind) {
    case 'refused':
      return { title, body: error.serverMessage ?? t('error.refused.body') };
    case 'serverError':
      return { title, body: t('error.serverError.body', { status: String(error.status) }) };
    default:
      return { title, body: t(`error.${error.kind}.body`) };
  }
}
