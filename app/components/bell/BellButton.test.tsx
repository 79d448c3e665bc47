import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../../App';
import { createAwaitingSession, createRunningSession } from '../../../test/fixtures/focus';
import { createTestHabit, createTestWaterHabit } from '../../../test/fixtures/habits';
import { createTestTask, createTestTasks } from '../../../test/fixtures/tasks';
import { createDeviceWithHabit } from '../../../test/support/habitRuntime';
import { advanceTo } from '../../../test/support/reminders';
import {
  enterText,
  longPressControl,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
  seedFinishedOnboarding,
} from '../../../test/support/renderApp';
import { seedHabits } from '../../../test/support/seedHabits';
import { createDeviceWithTasks } from '../../../test/support/seedTasks';
import { BELL_LABEL, queryBell } from '../../../test/support/taskScreens';
import { createTestDevice, seedCollection, startRuntime } from '../../../test/support/testDevice';
import { MS_PER_HOUR, toEpochMs } from '../../domain/time/timeOfDay';
import { FOCUS_SESSION_COLLECTION } from '../../storage/collections';

const TODAY = '2027-01-21';
const PHASE_END_MS = Date.parse('2027-01-21T14:00:00.000Z');

function renderDueTasks(taskCount) {
  return renderApp(createDeviceWithTasks(createTestTasks(taskCount, { dueDate: TODAY })));
}

function renderFocusSession(session) {
  const device = createTestDevice();
  seedCollection(device, FOCUS_SESSION_COLLECTION, session);
  return renderApp(device);
}

function renderPendingWater() {
  const water = createTestWaterHabit({ reminderTimes: ['09:00', '15:00'] });
  return renderApp(createDeviceWithHabit(water, {}, { nowMs: toEpochMs(TODAY, '09:05') }));
}

async function pressPanelButton(name) {
  const button = within(screen.getByLabelText('Needs attention')).getByRole('button', { name });
  await runAndSettle(() => fireEvent.press(button, { nativeEvent: {} }));
}

async function clearBell() {
  await pressButton(BELL_LABEL);
  await pressButton('Clear all');
}

describe('the bell', () => {
  it('counts a new reminder in the single commit of the minute tick', async () => {
    const device = createDeviceWithTasks([createTestTask({ dueDate: TODAY })]);
    seedHabits(device, [createTestWaterHabit({ reminderTimes: ['14:09'] })]);
    seedFinishedOnboarding(device);
    const runtime = await startRuntime(device);
    const onRender = jest.fn();
    render(
      <Profiler id="app" onRender={onRender}>
        <App runtime={runtime} />
      </Profiler>,
    );
    await runAndSettle();
    onRender.mockClear();

    await runAndSettle(() => advanceTo(device, TODAY, '14:09'));

    expect(queryBell()).toHaveAccessibleName('2 items need attention');
    expect(onRender).toHaveBeenCalledTimes(1);
  });

  it('appears at midnight for a task due on the new day', async () => {
    const { device } = await renderApp(
      createDeviceWithTasks([createTestTask({ dueDate: '2027-01-22' })]),
    );

    await runAndSettle(() => advanceTo(device, '2027-01-22', '00:00'));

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

    await runAndSettle(() => advanceTo(device, TODAY, time));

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
    await runAndSettle(() => advanceTo(device, '2027-01-22', '09:00'));

    await clearBell();

    expect(runtime.stores.bellDismissals.getState().data).toMatchObject([
      { dismissedAt: '2027-01-22T09:00:00.000Z' },
    ]);
  });
});

describe('the bell panel', () => {
  it('logs a habit in place', async () => {
    await renderPendingWater();
    await pressButton(BELL_LABEL);

    await pressPanelButton('Log Water');

    expect(screen.getByText('1 / 8 glasses · reminder at 09:00')).toBeOnTheScreen();
  });

  it('starts the next focus phase in place', async () => {
    const { runtime } = await renderFocusSession(createAwaitingSession(PHASE_END_MS));
    await pressButton(BELL_LABEL);

    await pressPanelButton('Start break');

    const session = runtime.stores.focusSession.getState().data;
    expect(session).toMatchObject({ state: 'running', phase: 'break' });
  });

  it('opens Focus from a finished phase', async () => {
    await renderFocusSession(createAwaitingSession(PHASE_END_MS));
    await pressButton(BELL_LABEL);

    await pressPanelButton('Work finished, Ended at 14:00');

    expect(screen.getByRole('heading', { name: 'Focus' })).toBeOnTheScreen();
  });

  it('opens a habit', async () => {
    await renderPendingWater();
    await pressButton(BELL_LABEL);

    await pressPanelButton(/^Water,/);

    expect(screen.getByRole('heading', { name: 'Water' })).toBeOnTheScreen();
  });

  it('completes a task in place and keeps its row', async () => {
    await renderDueTasks(2);
    await pressButton(BELL_LABEL);

    await pressButton('Complete Task 1');

    expect(screen.getByRole('button', { name: 'Task 1, Done' })).toBeOnTheScreen();
  });

  it('stays closed when its last item is completed and then reopened', async () => {
    await renderDueTasks(1);
    await pressButton(BELL_LABEL);
    await pressButton('Complete Task 1');

    await pressButton('Undo');

    expect(queryBell()).toBeOnTheScreen();
    expect(screen.queryByText('Needs attention')).toBeNull();
  });

  it('opens the editor of a task', async () => {
    await renderDueTasks(2);
    await pressButton(BELL_LABEL);

    await pressButton('Task 2, Due today');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Task 2');
  });

  it('renders 10 of 2,000 tasks and a link to the rest', async () => {
    await renderDueTasks(2000);

    await pressButton('2,000 items need attention');

    expect(screen.getAllByText('Due today')).toHaveLength(10);
    expect(screen.getByRole('button', { name: '1,990 more in Tasks' })).toBeOnTheScreen();
  });
});
