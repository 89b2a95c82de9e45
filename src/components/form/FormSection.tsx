import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconDisc } from '../Disc';
import type { IconName } from '../Icon';

interface Props {
  title: string;
  icon: IconName;
  children: ReactNode;
}

export function FormSection({ title, icon, children }: Props) {
  return (
    <Card>
      <View style={styles.header}>
        <IconDisc icon={icon} size={30} />
        <AppText variant="bodyStrong" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
