import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { createTestTask, createTestTasks } from '../../test/fixtures/tasks';
import {
  confirmPicker,
  enterText,
  longPressControl,
  pressButton,
  pressControl,
  runAndSettle,
} from '../../test/support/renderApp';
import { createDeviceWithTasks } from '../../test/support/seedTasks';
import {
  addTask,
  queryTask,
  renderTasksScreen,
  swipeTaskLeft,
} from '../../test/support/taskScreens';

function renderTasks(tasks) {
  return renderTasksScreen(createDeviceWithTasks(tasks));
}

describe('the add field', () => {
  it('adds an undated task and empties itself', async () => {
    await renderTasks([]);

    await addTask('Buy stamps');

    expect(queryTask('Buy stamps')).toBeOnTheScreen();
    expect(screen.getByLabelText('New task')).toHaveDisplayValue('');
  });

  it('sets the due date from the date picker', async () => {
    const { device } = await renderTasks([]);
    await pressButton('Due date: No date');
    await pressControl('radio', 'Other');
    await confirmPicker(device, '2027-03-05');

    await addTask('Buy stamps');

    expect(queryTask('Buy stamps, 5 Mar')).toBeOnTheScreen();
  });

  it('refuses a title of 201 characters and keeps it', async () => {
    await renderTasks([]);

    await addTask('a'.repeat(201));

    expect(screen.getByRole('alert')).toHaveTextContent('Use 200 characters or fewer.');
    expect(screen.getByLabelText('New task')).toHaveDisplayValue('a'.repeat(201));
  });

  it('names the task limit', async () => {
    await renderTasks(createTestTasks(2000));

    await addTask('Buy stamps');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'You can have up to 2,000 tasks. Delete some to make room.',
    );
  });

  it('keeps unsaved text after a visit to Home', async () => {
    await renderTasks([]);
    await enterText('New task', 'Buy sta');
    await pressButton('Back');

    await pressButton('Tasks');

    expect(screen.getByLabelText('New task')).toHaveDisplayValue('Buy sta');
  });
});

describe('the keyboard', () => {
  it.each(['scrollBeginDrag', 'longPress'])('closes on a %s event of a row', async (eventName) => {
    await renderTasks([createTestTask()]);
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await runAndSettle(() => fireEvent(queryTask('Buy stamps'), eventName));

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe('the list', () => {
  it.each([false, true])('toggles a task with done %s on a tap', async (done) => {
    await renderTasks([createTestTask({ done })]);

    await pressControl('checkbox', 'Buy stamps');

    expect(screen.getByRole('checkbox', { checked: !done })).toBeOnTheScreen();
  });

  it('keeps a task after a drag that ends diagonally', async () => {
    const task = createTestTask();
    await renderTasks([task]);

    await swipeTaskLeft(task, 120);

    expect(queryTask('Buy stamps')).toBeOnTheScreen();
  });

  it('deletes a task through its accessibility action', async () => {
    await renderTasks([createTestTask()]);
    const event = { nativeEvent: { actionName: 'delete' } };

    await runAndSettle(() => fireEvent(queryTask('Buy stamps'), 'accessibilityAction', event));

    expect(screen.getByText('No tasks yet')).toBeOnTheScreen();
  });

  it('clears only the done tasks', async () => {
    await renderTasks([createTestTask(), ...createTestTasks(2, { done: true })]);

    await pressButton('Clear done tasks');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Buy stamps');
    expect(screen.getByText('Deleted 2 tasks')).toBeOnTheScreen();
  });

  it('restores a swiped task and the cleared ones with one Undo', async () => {
    const task = createTestTask();
    await renderTasks([task, ...createTestTasks(2, { done: true })]);
    await swipeTaskLeft(task);
    await pressButton('Clear done tasks');

    await pressButton('Undo');

    expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  });

  it('refuses an Undo that would exceed the task limit', async () => {
    const tasks = createTestTasks(2000);
    await renderTasks(tasks);
    await swipeTaskLeft(tasks[0]);
    await addTask('Buy stamps');

    await pressButton('Undo');

    expect(
      screen.getByText('You can have up to 2,000 tasks. Nothing was restored.'),
    ).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  beforeEach(async () => {
    await renderTasks([createTestTask()]);
    await longPressControl('checkbox', 'Buy stamps');
  });

  it('saves the title and the due date', async () => {
    await enterText('Title', 'Buy envelopes');
    await pressControl('radio', 'Tomorrow');

    await pressButton('Save');

    expect(queryTask('Buy envelopes, Tomorrow')).toBeOnTheScreen();
  });

  it('shows the date of the selected option', async () => {
    await pressControl('radio', 'Tomorrow');

    expect(screen.getByText('22 Jan 2027')).toBeOnTheScreen();
  });

  it('refuses an empty title', async () => {
    await enterText('Title', ' ');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Type a title for the task.');
  });

  it('keeps the changes when discarding is declined', async () => {
    await enterText('Title', 'Buy envelopes');
    await pressButton('Cancel');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Buy envelopes');
  });

  it('deletes the task', async () => {
    await pressButton('Delete task');

    expect(screen.getByText('Deleted “Buy stamps”')).toBeOnTheScreen();
    expect(queryTask('Buy stamps')).toBeNull();
  });
});
