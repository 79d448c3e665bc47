import { fireEvent, screen, within } from '@testing-library/react-native';
import { createAwaitingSession } from '../../../test/fixtures/focus';
import {
  PHASE_END_MS,
  renderDueTasks,
  renderFocusSession,
  renderPendingWater,
} from '../../../test/support/bellScreens';
import { pressButton, runAndSettle } from '../../../test/support/renderApp';
import { BELL_LABEL, queryBell } from '../../../test/support/taskScreens';

async function pressPanelButton(name) {
  const button = within(screen.getByLabelText('Needs attention')).getByRole('button', { name });
  await runAndSettle(() => fireEvent.press(button, { nativeEvent: {} }));
}

describe('the bell panel', () => {
  it('logs a habit from its row', async () => {
    await renderPendingWater();
    await pressButton(BELL_LABEL);

    await pressPanelButton('Log Water');

    expect(screen.getByText('1 / 8 glasses · reminder at 09:00')).toBeOnTheScreen();
  });

  it('starts the next focus phase from its row', async () => {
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

  it('gives the date of a phase that finished on an earlier day', async () => {
    await renderFocusSession(createAwaitingSession(Date.parse('2027-01-20T14:00:00.000Z')));

    await pressButton(BELL_LABEL);

    expect(screen.getByText('Ended on 20 Jan')).toBeOnTheScreen();
  });

  it('opens a habit', async () => {
    await renderPendingWater();
    await pressButton(BELL_LABEL);

    await pressPanelButton(/^Water,/);

    expect(screen.getByRole('heading', { name: 'Water' })).toBeOnTheScreen();
  });

  it('completes a task from its row and keeps the row', async () => {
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
