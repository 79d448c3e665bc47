import { createAwaitingSession, createRunningSession } from '../../../test/fixtures/focus';
import { createTestHabit, createTestWaterHabit } from '../../../test/fixtures/habits';
import { createTestTask } from '../../../test/fixtures/tasks';
import {
  PHASE_END_MS,
  renderDueTasks,
  renderFocusSession,
  renderPendingWater,
  TODAY,
} from '../../../test/support/bellScreens';
import { createDeviceWithHabit } from '../../../test/support/habitRuntime';
import {
  enterText,
  longPressControl,
  pressButton,
  pressControl,
  renderApp,
  renderProfiledApp,
  runAndSettle,
} from '../../../test/support/renderApp';
import { seedHabits } from '../../../test/support/seedHabits';
import { createDeviceWithTasks } from '../../../test/support/seedTasks';
import { BELL_LABEL, queryBell } from '../../../test/support/taskScreens';
import { advanceClockTo } from '../../../test/support/testDevice';
import { MS_PER_HOUR } from '../../domain/time/timeOfDay';

async function clearBell() {
  await pressButton(BELL_LABEL);
  await pressButton('Clear all');
}

describe('the bell', () => {
  it('counts a new reminder in the single commit of the minute tick', async () => {
    const device = createDeviceWithTasks([createTestTask({ dueDate: TODAY })]);
    seedHabits(device, [createTestWaterHabit({ reminderTimes: ['14:09'] })]);
    const handleCommit = await renderProfiledApp(device);

    await runAndSettle(() => advanceClockTo(device, TODAY, '14:09'));

    expect(queryBell()).toHaveAccessibleName('2 items need attention');
    expect(handleCommit).toHaveBeenCalledTimes(1);
  });

  it('appears at midnight for a task due on the new day', async () => {
    const { device } = await renderApp(
      createDeviceWithTasks([createTestTask({ dueDate: '2027-01-22' })]),
    );

    await runAndSettle(() => advanceClockTo(device, '2027-01-22', '00:00'));

    expect(queryBell()).toHaveAccessibleName('1 item needs attention');
  });

  it('appears at start for a phase that ended while the phone was off', async () => {
    await renderFocusSession(createRunningSession(PHASE_END_MS));

    expect(queryBell()).toBeOnTheScreen();
  });

  it.each([
    ['deleted', (actions, habitId) => actions.deleteHabit(habitId)],
    ['paused', (actions, habitId) => actions.setPaused(habitId, true)],
  ])('disappears when its habit is %s', async (_, changeHabit) => {
    const habit = createTestHabit({ reminderTimes: ['09:00', '12:00', '18:00'] });
    const { runtime } = await renderApp(createDeviceWithHabit(habit));

    await runAndSettle(() => changeHabit(runtime.stores.habitActions, habit.id));

    expect(queryBell()).toBeNull();
  });
});

describe('the bell after Clear all', () => {
  it.each([
    { time: '14:59', isVisible: false },
    { time: '15:00', isVisible: true },
  ])('has isVisible $isVisible at $time with a 15:00 reminder', async ({ time, isVisible }) => {
    const { device } = await renderPendingWater();
    await clearBell();

    await runAndSettle(() => advanceClockTo(device, TODAY, time));

    expect(queryBell() !== null).toBe(isVisible);
  });

  it('returns when the next work phase finishes', async () => {
    const { device, runtime } = await renderFocusSession(createAwaitingSession(PHASE_END_MS));
    function finishNextPhase() {
      runtime.stores.focusSession.confirmNextPhase();
      device.clock.advance(MS_PER_HOUR);
    }
    await clearBell();
    await runAndSettle(finishNextPhase);

    await runAndSettle(finishNextPhase);

    expect(queryBell()).toBeOnTheScreen();
  });

  it('returns when a due date changes and changes back in the same millisecond', async () => {
    await renderDueTasks(1);
    await clearBell();
    await pressButton('Tasks');

    for (const dateLabel of ['Tomorrow', 'Today']) {
      await longPressControl('checkbox', /^Task 1/);
      await pressControl('radio', dateLabel);
      await pressButton('Save');
    }
    await pressButton('Back');

    expect(queryBell()).toBeOnTheScreen();
  });

  it('stays hidden when only a title changes', async () => {
    await renderDueTasks(1);
    await clearBell();
    await pressButton('Tasks');
    await longPressControl('checkbox', /^Task 1/);
    await enterText('Title', 'Buy stamps');

    await pressButton('Save');
    await pressButton('Back');

    expect(queryBell()).toBeNull();
  });

  it('stays hidden after a restart', async () => {
    const { device } = await renderDueTasks(2);
    await clearBell();

    await renderApp(device);

    expect(queryBell()).toBeNull();
  });

  it('stores no dismissal of an earlier day', async () => {
    const { device, runtime } = await renderPendingWater();
    await clearBell();
    await runAndSettle(() => advanceClockTo(device, '2027-01-22', '09:00'));

    await clearBell();

    expect(runtime.stores.bellDismissals.getState().data).toMatchObject([
      { dismissedAt: '2027-01-22T09:00:00.000Z' },
    ]);
  });
});
