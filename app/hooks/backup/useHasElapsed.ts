import { useEffect, useState } from 'react';
import { useRuntime } from '../../runtime/runtimeContext';

/** Returns true once the calling component has been mounted for `durationMs`. */
export function useHasElapsed(durationMs: number): boolean {
  const { clock } = useRuntime().services;
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => clock.startTimer(() => setHasElapsed(true), durationMs), [clock, durationMs]);
  return hasElapsed;
}
