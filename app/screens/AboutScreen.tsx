import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import appConfig from '../../app.json';
import { AppText } from '../components/common/AppText';
import { Card } from '../components/common/Card';
import { Header } from '../components/common/Header';
import { ListCard } from '../components/common/ListCard';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { SectionTitle } from '../components/common/SectionTitle';
import { LakeIllustration } from '../components/onboarding/illustrations/LakeIllustration';
import { type Statement, StatementList } from '../components/permissions/StatementList';
import type { ScreenProps } from '../navigation/routes';
import { SPACING } from '../theme/tokens';

const PRIVACY_STATEMENTS: Statement[] = [
  { icon: 'eye-off-outline', text: 'Tarn collects no data and shares none.' },
  {
    icon: 'cloud-offline-outline',
    text: 'It has no account, ads or analytics, and never connects to the internet.',
  },
  {
    icon: 'lock-closed-outline',
    text: 'What you enter stays on this phone, unless you save a file somewhere else.',
  },
  {
    icon: 'stats-chart-outline',
    text: 'Screen time is read from Android when you look, and is never stored.',
  },
];

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  return (
    <Screen header={<Header title="About" />}>
      <ScreenScrollView>
        <LakeIllustration style={styles.illustration} />
        <View style={styles.name}>
          <AppText isCentered variant="headline">
            Tarn
          </AppText>
          <AppText
            isCentered
            colorRole="secondaryText"
          >{`Version ${appConfig.expo.version}`}</AppText>
        </View>
        <SectionTitle title="Privacy" />
        <Card>
          <StatementList statements={PRIVACY_STATEMENTS} />
        </Card>
        <ListCard>
          <ListRow
            hasChevron
            title="Licenses"
            subtitle="Fonts and icons"
            icon="document-text-outline"
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { height: 280 },
  name: { marginTop: SPACING.xs },
});
