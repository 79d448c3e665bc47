import { screen } from '@testing-library/react-native';
import { createTestTask, createTestTasks } from '../../../test/fixtures/tasks';
import { pressButton, pressControl, renderApp } from '../../../test/support/renderApp';
import { createDeviceWithTasks } from '../../../test/support/seedTasks';
import { queryTask } from '../../../test/support/taskScreens';

describe('TasksWidget', () => {
  it('leads from its empty state to the focused add field', async () => {
    await renderApp();

    await pressButton('Add a task');

    expect(screen.getByLabelText('New task')).toHaveProp('autoFocus', true);
  });

  it('counts the open tasks that have no row', async () => {
    await renderApp(createDeviceWithTasks([...createTestTasks(9), createTestTask({ done: true })]));

    const rowCount = screen.getAllByRole('checkbox').length;

    expect(screen.getByRole('button', { name: `+${9 - rowCount} more` })).toBeOnTheScreen();
  });
});

describe('a task completed in TasksWidget', () => {
  beforeEach(async () => {
    await renderApp(createDeviceWithTasks([createTestTask()]));
    await pressControl('checkbox', 'Buy stamps');
  });

  it('keeps its row while Home is visible', () => {
    expect(queryTask('Buy stamps')).toBeChecked();
  });

  it('reopens on Undo', async () => {
    await pressButton('Undo');

    expect(queryTask('Buy stamps')).not.toBeChecked();
  });

  it('has no row on the next visit to Home', async () => {
    await pressButton('Tasks');

    await pressButton('Back');

    expect(queryTask('Buy stamps')).toBeNull();
  });
});
