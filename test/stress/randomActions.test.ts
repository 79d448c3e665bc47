import { BACKUP_ACTIONS } from './backupActions';
import { DEVICE_EVENTS, RARE_DEVICE_EVENTS } from './deviceEvents';
import { HABIT_ACTIONS } from './habitActions';
import { assertInvariants } from './invariants';
import { drainMicrotasks, restartProcess, startSimulation } from './simulation';
import { USER_ACTIONS } from './userActions';

const USER_ACTION_COUNT = 2000;
/** `STRESS_SEED_COUNT=100 npx jest test/stress` runs seeds 1 to 100. */
const SEED_COUNT = Number(process.env.STRESS_SEED_COUNT ?? 1);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

/** Returns one user action, and the device events that follow it. */
function pickActions({ pickInteger, pickItem }) {
  const frequentActions = pickItem([HABIT_ACTIONS, USER_ACTIONS]);
  const actions = [pickItem(pickInteger(1, 40) === 1 ? BACKUP_ACTIONS : frequentActions)];
  if (pickInteger(1, 3) === 1) {
    actions.push(pickItem(DEVICE_EVENTS));
  }
  if (pickInteger(1, 10) === 1) {
    actions.push(pickItem(RARE_DEVICE_EVENTS));
  }
  return actions;
}

async function runCheckedAction(simulation, action) {
  const { lifecycle } = simulation.device;
  const reloadCount = lifecycle.getReloadCount();
  await action(simulation);
  await drainMicrotasks();
  await assertInvariants(simulation);
  if (lifecycle.getReloadCount() > reloadCount) {
    // Tarn chooses when it reloads for a new zone, so nothing may be unsaved at that point.
    expect(simulation.staleVersions).toEqual([]);
    await runCheckedAction(simulation, restartProcess);
  }
}

/** Rejects at the first action after which an invariant does not hold. */
async function runRandomActions(simulation) {
  for (let index = 0; index < USER_ACTION_COUNT; index += 1) {
    for (const action of pickActions(simulation)) {
      await runCheckedAction(simulation, action).catch(({ stack }) => {
        throw new Error(`${action.name} failed at action index ${index}: ${stack}`);
      });
    }
  }
}

describe('2,000 random actions with restarts, clock changes and storage failures', () => {
  it.each(SEEDS)('keep the data and the reminders equal to the model (seed %i)', async (seed) => {
    const simulation = await startSimulation(seed);

    await expect(runRandomActions(simulation)).resolves.toBeUndefined();
  });
});
