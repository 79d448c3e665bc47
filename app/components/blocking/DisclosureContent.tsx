import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../../theme/palettes';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { SectionTitle } from '../common/SectionTitle';
import { DisclosureIntro } from './DisclosureIntro';

interface DisclosureSection {
  title: string;
  icon: IconName;
  colorRole: ColorRole;
  statements: string[];
}

const SECTIONS: DisclosureSection[] = [
  {
    title: 'What it does',
    icon: 'checkmark-circle-outline',
    colorRole: 'success',
    statements: ['Sees which app is in front', 'Blocks the apps you chose while a work timer runs'],
  },
  {
    title: 'What it never does',
    icon: 'close-circle-outline',
    colorRole: 'secondaryText',
    statements: [
      'Never reads messages, email or notifications',
      'Never sees passwords or payment details',
      'Never records what you type',
      'Never saves or shares what it sees, for ads, analytics or anything else',
    ],
  },
];

export function DisclosureContent({ isEnabled }: { isEnabled: boolean }): ReactElement {
  return (
    <ScreenScrollView tabIndex={0}>
      <DisclosureIntro
        icon="shield-checkmark-outline"
        title={isEnabled ? 'The service is on' : 'Only to block apps'}
        message="Tarn uses Android’s accessibility service to block apps during focus. It’s optional, and you can turn it off at any time in your phone’s Settings."
      />
      {SECTIONS.map(({ title, icon, colorRole, statements }) => (
        <Card key={title} style={styles.section}>
          <SectionTitle isInCard title={title} />
          {statements.map((statement) => (
            <View key={statement} style={styles.statement}>
              <Icon name={icon} colorRole={colorRole} />
              <AppText style={styles.statementText}>{statement}</AppText>
            </View>
          ))}
        </Card>
      ))}
      <AppText isCentered variant="small" colorRole="secondaryText">
        In Settings, look for “Tarn app blocking”.
      </AppText>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingVertical: SPACING.lg },
  statement: { flexDirection: 'row', gap: SPACING.md },
  statementText: { flex: 1 },
});
