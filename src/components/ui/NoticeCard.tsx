import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconGlyph } from './Icon';

export interface NoticeCardProps {
  icon: IconGlyph;
  color: ColorName;
  title: string;
  message: string;
  /** The controls that resolve the notice. */
  children?: ReactNode;
}

export function NoticeCard({
  icon,
  color,
  title,
  message,
  children,
}: NoticeCardProps) {
  return (
    <Card style={{ borderColor: colors[color] }}>
      <View style={styles.summary}>
        <Icon glyph={icon} color={color} />
        <View style={styles.text}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="small" color="secondary">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.medium },
  text: { flex: 1 },
});
