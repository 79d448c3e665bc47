import { screen } from '@testing-library/react-native';
import { createTestWaterHabit } from '../fixtures/habits';
import { createTestTask } from '../fixtures/tasks';
import { createDeviceWithHabit } from '../support/habitRuntime';
import { pressButton, pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { seedHabits } from '../support/seedHabits';
import { createDeviceWithTasks } from '../support/seedTasks';
import {
  addTask,
  queryBell,
  queryTask,
  renderTasksScreen,
  swipeTaskLeft,
} from '../support/taskScreens';
import { advanceClockTo } from '../support/testDevice';

async function deleteOnlyTask() {
  const task = createTestTask();
  const { device } = await renderTasksScreen(createDeviceWithTasks([task]));
  await swipeTaskLeft(task);
  return device;
}

async function clearTwoBellItems() {
  const device = createDeviceWithTasks([createTestTask({ dueDate: '2027-01-21' })]);
  seedHabits(device, [createTestWaterHabit({ reminderTimes: ['13:00'] })]);
  await renderApp(device);
  await pressButton('2 items need attention');
  await pressButton('Clear all');
}

describe('task deletion', () => {
  it('Acceptance check 8: Undo within 5 s restores a swiped task', async () => {
    const device = await deleteOnlyTask();
    await runAndSettle(() => device.clock.advance(4999));

    await pressButton('Undo');

    expect(queryTask('Buy stamps')).toBeOnTheScreen();
  });

  it('Acceptance check 8: without Undo, the task stays deleted after an immediate restart', async () => {
    const device = await deleteOnlyTask();

    await renderTasksScreen(device);

    expect(screen.getByText('No tasks yet')).toBeOnTheScreen();
  });
});

describe('the bell', () => {
  it('Acceptance check 7: water at 8 of 8 is not in the bell after its reminder time', async () => {
    const water = createTestWaterHabit({ reminderTimes: ['15:00'] });
    const { device } = await renderApp(createDeviceWithHabit(water, { '2027-01-21': 2000 }));

    await runAndSettle(() => advanceClockTo(device, '2027-01-21', '15:01'));

    expect(queryBell()).toBeNull();
  });

  it('Acceptance check 9: Clear all removes the bell', async () => {
    await clearTwoBellItems();

    expect(queryBell()).toBeNull();
  });

  it('Acceptance check 9: a new task due today makes the bell reappear', async () => {
    await clearTwoBellItems();
    await pressButton('Tasks');
    await pressButton('Due date: No date');
    await pressControl('radio', 'Today');

    await addTask('Book train tickets');
    await pressButton('Back');

    expect(queryBell()).toHaveAccessibleName('1 item needs attention');
  });
});
