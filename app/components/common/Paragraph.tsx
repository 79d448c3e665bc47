import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

/** Body text with the looser line height of long-form reading. */
export function Paragraph({ text }: { text: string }): ReactElement {
  return <AppText style={styles.paragraph}>{text}</AppText>;
}

const styles = StyleSheet.create({
  paragraph: { lineHeight: 26 },
});
