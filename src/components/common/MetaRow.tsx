import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type TextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface MetaRowProps {
  icon: IconName;
  text: string;
  color?: TextColor;
}

/** One line of metadata, led by an icon. */
export function MetaRow({
  icon,
  text,
  color = 'secondaryText',
}: MetaRowProps): ReactNode {
  return (
    <Row gap={8} align="flex-start" style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <AppText variant="small" color={color}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1 },
  icon: { paddingTop: 2 },
});
