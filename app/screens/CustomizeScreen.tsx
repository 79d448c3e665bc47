import type { ReactElement } from 'react';
import { Header } from '../components/common/Header';
import { Screen } from '../components/common/Screen';

export function CustomizeScreen(): ReactElement {
  return <Screen header={<Header title="Customize" />}>{null}</Screen>;
}
