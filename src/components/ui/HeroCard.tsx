import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  colors,
  radii,
  spacing,
  textVariants,
  type ColorName,
} from '../../theme';
import { formatAmount } from '../../utils/money';
import { AppText } from './AppText';

// Mean advance of a bold digit or separator, as a fraction of the font size.
const CHARACTER_WIDTH_EM = 0.54;

interface HeroCardProps {
  label: string;
  amountPaise: number;
  color?: ColorName;
  children?: ReactNode;
}

/** A screen's one big amount. It shrinks to stay on one line. */
export function HeroCard({
  label,
  amountPaise,
  color,
  children,
}: HeroCardProps) {
  const amount = formatAmount(amountPaise);
  const availableWidth =
    useWindowDimensions().width - 2 * (spacing.gutter + spacing.hero);
  const fontSize = Math.min(
    textVariants.hero.fontSize,
    availableWidth / (amount.length * CHARACTER_WIDTH_EM)
  );
  return (
    <View style={styles.card}>
      <AppText color="muted" isCentered>
        {label}
      </AppText>
      <AppText
        testID="hero-amount"
        variant="hero"
        color={color}
        isCentered
        allowFontScaling={false}
        style={{ fontSize }}
      >
        {amount}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    padding: spacing.hero,
    borderRadius: radii.hero,
    backgroundColor: colors.card,
  },
});
