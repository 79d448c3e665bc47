import { MS_PER_MINUTE } from '../domain/time/timeOfDay';
import type { Unsubscribe } from '../services/subscription';
import type { RuntimeDependencies } from './runtimeDependencies';

/** Refreshes the system store each minute while Tarn is active, on resume and on a clock change. */
export function watchSystemTime({ services, database, stores }: RuntimeDependencies): void {
  const { clock, lifecycle } = services;
  let cancelNextTick: Unsubscribe | undefined;

  /** Only a new JavaScript runtime reads the new zone. A reload would lose unstored changes. */
  async function reloadForTimeZone(): Promise<void> {
    const didFlush = await database.flush();
    if (didFlush && lifecycle.isActive()) {
      await lifecycle.reload();
    }
  }

  function handleTick(): void {
    cancelNextTick?.();
    stores.system.refresh();
    if (!lifecycle.isActive()) {
      return;
    }
    const delayMs = MS_PER_MINUTE - (clock.getNowMs() % MS_PER_MINUTE);
    cancelNextTick = clock.startTimer(handleTick, delayMs);
    if (clock.hasTimeZoneChanged()) {
      void reloadForTimeZone();
    }
  }

  lifecycle.subscribe(handleTick);
  clock.subscribeToTimeChange(handleTick);
  handleTick();
}
