import type { ReactElement } from 'react';
import { FocusSetup } from '../components/focus/FocusSetup';
import { FocusSummary } from '../components/focus/FocusSummary';
import { FocusTimer } from '../components/focus/FocusTimer';
import { useFocusSession } from '../hooks/focus/useFocusState';

export function FocusScreen(): ReactElement {
  const session = useFocusSession();
  if (session.state === 'idle') {
    return <FocusSetup />;
  }
  if (session.state === 'stopped') {
    return <FocusSummary session={session} />;
  }
  return <FocusTimer session={session} />;
}
