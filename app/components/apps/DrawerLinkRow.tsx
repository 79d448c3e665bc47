import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { Tag } from '../common/Tag';
import { drawerRowStyles } from './DrawerAppRow';

interface DrawerLinkRowProps {
  icon: IconName;
  label: string;
  tag?: string;
  onPress(): void;
}

/** A Drawer row that opens one of Tarn's screens. */
export function DrawerLinkRow({ icon, label, tag, onPress }: DrawerLinkRowProps): ReactElement {
  return (
    <PressableScale
      aria-label={tag === undefined ? label : `${label}, ${tag}`}
      onPress={onPress}
      style={drawerRowStyles.row}
    >
      <View style={drawerRowStyles.leading}>
        <Icon name={icon} colorRole="accent" />
      </View>
      <AppText variant="large">{label}</AppText>
      {tag !== undefined && <Tag label={tag} />}
    </PressableScale>
  );
}
