import { createTestTask } from '../../../test/fixtures/tasks';
import { groupTasks } from './taskOrder';

describe('groupTasks', () => {
  it('sorts open tasks by due date, then undated ones in their stored order', () => {
    const tasks = [
      createTestTask({ title: 'Undated 1' }),
      createTestTask({ title: 'February', dueDate: '2027-02-01' }),
      createTestTask({ title: 'Done', done: true }),
      createTestTask({ title: 'Undated 2' }),
      createTestTask({ title: 'January', dueDate: '2027-01-01' }),
    ];

    const titles = groupTasks(tasks).openTasks.map((task) => task.title);

    expect(titles).toEqual(['January', 'February', 'Undated 1', 'Undated 2']);
  });

  it('sorts done tasks with the latest completion first', () => {
    const tasks = [
      createTestTask({ title: 'Earlier', done: true, doneAt: '2027-01-20T08:00:00.000Z' }),
      createTestTask({ title: 'Later', done: true, doneAt: '2027-01-21T08:00:00.000Z' }),
    ];

    const titles = groupTasks(tasks).doneTasks.map((task) => task.title);

    expect(titles).toEqual(['Later', 'Earlier']);
  });
});
