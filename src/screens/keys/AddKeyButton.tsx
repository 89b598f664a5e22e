import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { useIsCompact, useTabBarInset } from '../../components/layout';
import { PlusIcon } from '../../design/icons';
import { radii, spacing } from '../../design/tokens';
import { useIsServerAvailable } from '../../hooks/useAppState';

interface Props {
  serverId: string;
  onPress: () => void;
  isFloating?: boolean;
}

export function AddKeyButton({ serverId, onPress, isFloating }: Props) {
  const { t } = useTranslation();
  const isAvailable = useIsServerAvailable(serverId);
  const isCompact = useIsCompact();
  const bottom = useTabBarInset();
  return (
    <Button
      icon={PlusIcon}
      label={t('addKey.action')}
      isLabelHidden={isFloating && isCompact}
      isDisabled={!isAvailable}
      onPress={onPress}
      style={isFloating && [styles.floating, { bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', right: spacing.xl, borderRadius: radii.pill },
});
