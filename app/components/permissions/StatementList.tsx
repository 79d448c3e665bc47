import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

export interface Statement {
  icon: IconName;
  text: string;
}

export function StatementList({ statements }: { statements: Statement[] }): ReactElement {
  return (
    <View style={styles.list}>
      {statements.map(({ icon, text }) => (
        <View key={text} style={styles.row}>
          <Icon name={icon} colorRole="accent" />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
