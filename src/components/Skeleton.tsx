import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { colors, radii, spacing } from '../design/tokens';
import { Pulse } from './Pulse';

/** Wraps placeholder shapes, and reports them to screen readers as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Pulse accessible role="progressbar" aria-label={t('common.loading')} style={styles.group}>
      {children}
    </Pulse>
  );
}

interface BlockProps {
  width?: DimensionValue;
  height?: number;
}

export function SkeletonBlock({ width = '100%', height = spacing.md }: BlockProps) {
  return <View style={[styles.block, { width, height }]} />;
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  block: { borderRadius: radii.field, backgroundColor: colors.skeleton },
});
