import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useFailureNotice } from '../../hooks/useFailureNotice';
import { Notice } from './Notice';

export function FailureBanner({ style }: { style: StyleProp<ViewStyle> }): ReactElement | null {
  const notice = useFailureNotice();
  if (notice === null) {
    return null;
  }
  return (
    <View role="alert" style={style}>
      <Notice {...notice} colorRole="error" />
    </View>
  );
}
