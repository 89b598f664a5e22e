import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ChevronLeftIcon } from '../../design/icons';
import { useRootNavigation } from './useRootNavigation';

export function BackButton() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <IconButton
      icon={ChevronLeftIcon}
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}
