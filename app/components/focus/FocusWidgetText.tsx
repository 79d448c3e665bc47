import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { WIDGET_TEXT_PROPS } from '../common/widgetRow';

/** Two lines of text fit a widget row up to this font scale. */
const TEXT_PROPS = { ...WIDGET_TEXT_PROPS, maxFontSizeMultiplier: 1.15 };

interface FocusWidgetTextProps {
  title: string;
  subtitle: string;
}

export function FocusWidgetText({ title, subtitle }: FocusWidgetTextProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText {...TEXT_PROPS} variant="bodyStrong" style={styles.title}>
        {title}
      </AppText>
      <AppText {...TEXT_PROPS} variant="small" colorRole="secondaryText">
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  title: { fontVariant: ['tabular-nums'] },
});
