import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';

describe('Wellbeing', () => {
  it('Acceptance check 10: shows the prompt without usage access', async () => {
    await renderApp(createTestDevice({ grantedPermissionIds: ['homeRole'] }));

    await pressButton('Wellbeing');

    expect(screen.getByRole('heading', { name: 'Usage access needed' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Grant usage access' })).toBeOnTheScreen();
  });
});
