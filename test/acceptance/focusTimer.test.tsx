import { screen } from '@testing-library/react-native';
import { createFocusDevice, listShadeTitles } from '../support/focusRuntime';
import { openRunningTimer } from '../support/focusScreen';
import { pressButton } from '../support/renderApp';

function startOneMinuteSession() {
  return openRunningTimer(createFocusDevice({ workMin: 1, breakMin: 1 }));
}

describe('phase confirmation', () => {
  it('Acceptance check 3: the end of work shows a notification and awaits confirmation', async () => {
    const { device, stores, advanceMinutes } = await startOneMinuteSession();

    await advanceMinutes(1);

    expect(listShadeTitles(device)).toEqual(['Work finished']);
    expect(stores.focusSession.getState().data.state).toBe('awaitingConfirm');
  });

  it('Acceptance check 3: the break starts only when Start break is tapped', async () => {
    const { advanceMinutes } = await startOneMinuteSession();
    await advanceMinutes(10);

    await pressButton('Start break');

    expect(screen.getByText('Break')).toBeOnTheScreen();
    expect(screen.getByRole('timer', { name: '1:00 left' })).toBeOnTheScreen();
  });
});
