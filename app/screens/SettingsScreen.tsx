import type { ReactElement } from 'react';
import { DataSection } from '../components/backup/DataSection';
import { Header } from '../components/common/Header';
import { ListCard } from '../components/common/ListCard';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { AppSection } from '../components/settings/AppSection';
import { HomeSection } from '../components/settings/HomeSection';
import { PermissionsSection } from '../components/settings/PermissionsSection';
import type { ScreenProps } from '../navigation/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  return (
    <Screen header={<Header title="Settings" />}>
      <ScreenScrollView>
        <ListCard>
          <ListRow
            hasChevron
            title="Customize"
            icon="color-palette-outline"
            onPress={() => navigation.navigate('Customize')}
          />
          <ListRow
            hasChevron
            title="Guide"
            icon="book-outline"
            onPress={() => navigation.navigate('Guide')}
          />
        </ListCard>
        <HomeSection />
        <PermissionsSection />
        <DataSection />
        <AppSection />
      </ScreenScrollView>
    </Screen>
  );
}
