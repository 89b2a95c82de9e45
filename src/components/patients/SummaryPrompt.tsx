import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { SummaryCard } from '../SummaryCard';

interface Props {
  title: string;
  message: string;
  children?: ReactNode;
}

/** Takes the place of a summary card that has no figure yet, and says how to get one. */
export function SummaryPrompt({ title, message, children }: Props) {
  return (
    <SummaryCard>
      <View style={styles.text}>
        <AppText variant="heading" role="heading" color="summaryText">
          {title}
        </AppText>
        <AppText variant="caption" color="summarySecondaryText">
          {message}
        </AppText>
      </View>
      {children}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ text: { gap: 2 } });
