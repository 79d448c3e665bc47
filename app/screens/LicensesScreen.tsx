import type { ReactElement } from 'react';
import { Header } from '../components/common/Header';
import { Screen } from '../components/common/Screen';

export function LicensesScreen(): ReactElement {
  return <Screen header={<Header title="Licenses" />}>{null}</Screen>;
}
