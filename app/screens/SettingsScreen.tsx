import type { ReactElement } from 'react';
import { Header } from '../components/common/Header';
import { Screen } from '../components/common/Screen';

export function SettingsScreen(): ReactElement {
  return <Screen header={<Header title="Settings" />}>{null}</Screen>;
}
