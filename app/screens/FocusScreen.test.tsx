import { screen } from '@testing-library/react-native';
import { createFocusDevice, startFocusSession } from '../../test/support/focusRuntime';
import { openFocusScreen, openRunningTimer } from '../../test/support/focusScreen';
import { enterText, pressButton, pressControl, runAndSettle } from '../../test/support/renderApp';

describe('setup', () => {
  it('keeps a typed duration across a restart', async () => {
    const { device } = await openFocusScreen();
    await enterText('Work', '42');

    await openFocusScreen(device);

    expect(screen.getByLabelText('Work')).toHaveDisplayValue('42');
  });

  it('fills the fields from a preset', async () => {
    await openFocusScreen();

    await pressControl('radio', /^Deep/);

    expect(screen.getByLabelText('Work')).toHaveDisplayValue('50');
    expect(screen.getByLabelText('Break')).toHaveDisplayValue('10');
  });

  it.each([
    ['Work', '121', 'Choose between 1 and 120 minutes.'],
    ['Break', '0', 'Choose between 1 and 60 minutes.'],
    ['Long break', '', 'Choose between 1 and 60 minutes.'],
    ['Rounds', '11', 'Choose between 1 and 10 rounds.'],
  ])('shows an error for %s set to "%s"', async (label, text, expectedMessage) => {
    await openFocusScreen();

    await enterText(label, text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('repeats the error instead of starting', async () => {
    const { stores } = await openFocusScreen();
    await enterText('Rounds', '11');

    await pressButton('Start focus');

    expect(screen.getAllByText('Choose between 1 and 10 rounds.')).toHaveLength(2);
    expect(stores.focusSession.getState().data.state).toBe('idle');
  });

  it('does not keep the valid prefix of an invalid number', async () => {
    const { stores } = await openFocusScreen();
    await enterText('Work', '15');

    await enterText('Work', '150');

    expect(stores.focusConfig.getState().data.workMin).toBe(25);
  });

  it.each([
    ['notifications', 'Turn on notifications'],
    ['exactAlarms', 'Turn on exact alarms'],
  ])('offers the fix when %s are refused', async (permissionId, name) => {
    const device = createFocusDevice();
    device.permissions.setGranted(permissionId, false);

    await openFocusScreen(device);

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('asks only for notifications while both permissions are refused', async () => {
    const device = createFocusDevice();
    device.permissions.setGranted('notifications', false);
    device.permissions.setGranted('exactAlarms', false);

    await openFocusScreen(device);

    expect(screen.getByRole('button', { name: /^Turn on/ })).toHaveAccessibleName(
      'Turn on notifications',
    );
  });
});

describe('a running session', () => {
  it('shows the round and the end time', async () => {
    await openRunningTimer();

    expect(screen.getByText('Round 1 of 4')).toBeOnTheScreen();
    expect(screen.getByText('Ends at 14:33')).toBeOnTheScreen();
  });

  it('shows 5:00 at minute 20 after process death', async () => {
    const { device, advanceMinutes } = await startFocusSession();
    device.killProcess();
    await advanceMinutes(20);

    await openFocusScreen(device);

    expect(screen.getByRole('timer')).toHaveAccessibleName('5:00 left');
  });

  it('ends later by the length of a pause', async () => {
    const { advanceMinutes } = await openRunningTimer();
    await advanceMinutes(1);
    await pressButton('Pause');
    await advanceMinutes(10);

    await pressButton('Resume');

    expect(screen.getByText('Ends at 14:43')).toBeOnTheScreen();
  });

  it('keeps the break running after a double tap on Start break', async () => {
    const { advanceMinutes } = await openRunningTimer();
    await advanceMinutes(25);
    await pressButton('Start break');

    await pressButton('Pause');

    expect(screen.getByText('Ends at 14:38')).toBeOnTheScreen();
  });

  it.each([
    [25, 'Ended at 14:33'],
    [24 * 60, 'Ended on 21 Jan'],
  ])('after %i minutes says "%s"', async (minutes, expectedText) => {
    const { advanceMinutes } = await openRunningTimer();

    await advanceMinutes(minutes);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('applies a changed duration from the next work phase', async () => {
    const { advanceMinutes } = await openRunningTimer();
    await pressButton('Change durations');
    await enterText('Work', '50');
    await pressButton('Done');
    await advanceMinutes(25);
    await pressButton('Start break');
    await advanceMinutes(5);

    await pressButton('Start work');

    expect(screen.getByRole('timer')).toHaveAccessibleName('50:00 left');
  });
});

describe('a tick', () => {
  it('re-renders only the countdown', async () => {
    const { device } = await openRunningTimer();
    // Every render gives an element a new props object.
    const cycleProps = screen.getByText('Round 1 of 4').props;
    const buttonProps = screen.getByText('Pause').props;

    await runAndSettle(() => device.clock.advance(1000));

    expect(screen.getByRole('timer')).toHaveAccessibleName('24:59 left');
    expect(screen.getByText('Round 1 of 4').props).toBe(cycleProps);
    expect(screen.getByText('Pause').props).toBe(buttonProps);
  });

  it('does not happen in the background', async () => {
    const { device, advanceMinutes } = await openRunningTimer();
    await runAndSettle(() => device.lifecycle.setActive(false));

    await advanceMinutes(5);

    expect(screen.getByRole('timer')).toHaveAccessibleName('25:00 left');
  });
});

describe('Stop', () => {
  it('leaves the session running until it is confirmed', async () => {
    const { stores } = await openRunningTimer();

    await pressButton('Stop');

    expect(screen.getByText('Stop this session?')).toBeOnTheScreen();
    expect(stores.focusSession.getState().data.state).toBe('running');
  });

  it('shows the rounds and minutes just completed', async () => {
    const { advanceMinutes } = await openRunningTimer();
    await advanceMinutes(25);
    await pressButton('Stop');

    await pressButton('Stop session');

    expect(screen.getByText(/^You completed 1 round\./)).toBeOnTheScreen();
    expect(screen.getByLabelText('25 minutes of focus')).toBeOnTheScreen();
  });

  it.each(['Done', 'Back', 'New session'])('returns to idle on %s', async (buttonName) => {
    const { stores } = await openRunningTimer();
    await pressButton('Stop');
    await pressButton('Stop session');

    await pressButton(buttonName);

    expect(stores.focusSession.getState().data.state).toBe('idle');
  });
});
