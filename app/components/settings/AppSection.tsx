import type { ReactElement } from 'react';
import { useOpenSystemSettings } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { SIZES } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';

export function AppSection(): ReactElement {
  const navigation = useAppNavigation();
  const openSystemSettings = useOpenSystemSettings();
  return (
    <>
      <SectionTitle title="Tarn" />
      <ListCard>
        <ListRow
          title="Use another home app"
          subtitle="Your data stays in Tarn"
          icon="swap-horizontal-outline"
          trailing={<Icon name="open-outline" size={SIZES.iconSmall} colorRole="secondaryText" />}
          onPress={() => openSystemSettings('homeApp')}
        />
        <ListRow
          hasChevron
          title="About"
          subtitle="Version, privacy and licenses"
          icon="information-circle-outline"
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </>
  );
}
