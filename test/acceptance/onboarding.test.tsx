import { screen } from '@testing-library/react-native';
import { STEP_COUNT } from '../../app/domain/onboarding/onboardingSteps';
import { createFirstLaunchDevice } from '../support/onboarding';
import { renderAppFromStorage, pressButton } from '../support/renderApp';

it('Acceptance check 1: skipping every step opens Home with only Water, no tasks and no bell', async () => {
  await renderAppFromStorage(createFirstLaunchDevice());
  await pressButton('Get started');

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await pressButton('Skip');
  }
  await pressButton('Got it');

  expect(screen.getByRole('button', { name: /^Log / })).toHaveAccessibleName('Log Water');
  expect(screen.getByRole('button', { name: 'Add a task' })).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
  expect(screen.queryByRole('button', { name: /attention/ })).toBeNull();
});
