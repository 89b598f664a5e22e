import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing, type ColorName } from '../design/tokens';
import { AppText } from './AppText';
import { Rings } from './Rings';

/** The diameter of the illustration as a share of the window height. */
const HEIGHT_RATIOS = { small: 0.15, large: 0.27 };
const ICON_RATIO = 0.22;

interface Props {
  icon: ComponentType<{ size: number; color: string }>;
  title: string;
  body: string;
  color?: ColorName;
  size?: keyof typeof HEIGHT_RATIOS;
  /** The actions that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  body,
  color = 'accent',
  size = 'large',
  children,
}: Props) {
  const diameter = Math.round(useWindowDimensions().height * HEIGHT_RATIOS[size]);
  return (
    <View style={styles.container}>
      <Rings size={diameter} color={color}>
        <Icon size={Math.round(diameter * ICON_RATIO)} color={colors[color]} />
      </Rings>
      <View style={styles.texts}>
        <AppText role="heading" variant="headline" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {body}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.md,
  },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
});
