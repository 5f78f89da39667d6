import { createContext, useContext } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  colors,
  fontFamilies,
  textVariants,
  type ColorName,
  type TextVariant,
} from '../../theme';

export const FontFamilyContext = createContext(fontFamilies.en);

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const fontFamily = useContext(FontFamilyContext);
  return (
    <Text
      {...textProps}
      style={[
        styles[variant],
        fontStyles[fontFamily],
        colorStyles[color],
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...textVariants,
  centered: { textAlign: 'center' },
});
const fontStyles = StyleSheet.create(
  Object.fromEntries(
    Object.values(fontFamilies).map((fontFamily) => [
      fontFamily,
      { fontFamily },
    ])
  )
);
const colorStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }])
  )
);
