import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Row } from './Layout';

export function SectionHeader({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}): ReactNode {
  return (
    <Row isWrapping justify="space-between" gap={8} style={styles.header}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { marginTop: 8 } });
