import { StyleSheet, View } from 'react-native';
import { parseSummary } from '../../domain/summarySections';
import { AppText } from '../AppText';
import { Card } from '../Card';

/** A read-only summary with its headings set apart. */
export function SummaryText({ summary }: { summary: string }) {
  return (
    <Card>
      {parseSummary(summary).map(({ heading, lines }, sectionIndex) => (
        <View key={sectionIndex} style={styles.section}>
          {heading ? (
            <AppText variant="label" color="primary" role="heading">
              {heading}
            </AppText>
          ) : null}
          {lines.map((line, lineIndex) => (
            <AppText key={lineIndex} selectable>
              {line}
            </AppText>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ section: { gap: 4 } });
