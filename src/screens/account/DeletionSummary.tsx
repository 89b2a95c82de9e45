import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Disc';
import { spacing } from '../../constants/theme';

interface Props {
  title: string;
  paragraphs: string[];
}

/** States what a deletion removes. */
export function DeletionSummary({ title, paragraphs }: Props) {
  return (
    <Card>
      <View style={styles.header}>
        <IconDisc icon="trash-can-outline" tone="danger" />
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {paragraphs.map(paragraph => (
        <AppText key={paragraph} color="secondaryText">
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
