import { createSessionEvents, parseEvents } from '../../test/fixtures/usage';
import { createTestDevice } from '../../test/support/testDevice';
import { NoAccess } from './UsageSource';

function queryDay(events) {
  const { usageSource } = createTestDevice();
  usageSource.setHistory(() => ({ events }));
  return usageSource.query('day');
}

describe('UsageSource.query', () => {
  it('rejects with NoAccess without usage access', async () => {
    const { usageSource } = createTestDevice({ grantedPermissionIds: [] });

    await expect(usageSource.query('day')).rejects.toThrow(NoAccess);
  });

  it('rejects with NoAccess if access is revoked while it reads', async () => {
    const { permissions, usageSource } = createTestDevice();
    const reply = usageSource.query('week');

    permissions.setGranted('usageAccess', false);

    await expect(reply).rejects.toThrow(NoAccess);
  });

  it('counts from midnight if the previous day shows that the app was open', async () => {
    const { records } = await queryDay(createSessionEvents('a', '2027-01-20 23:40', '00:20'));

    expect(records).toMatchObject([{ foregroundMs: 1_200_000, launches: 0 }]);
  });

  it('counts nothing for a pause whose resume is not in the previous day', async () => {
    const { records } = await queryDay(parseEvents('00:20 paused a'));

    expect(records).toEqual([]);
  });

  it.each([
    ['com.example.clips', 'Clips'],
    ['com.uninstalled.android', 'Uninstalled'],
  ])('labels %s "%s"', async (packageName, label) => {
    const { records } = await queryDay(createSessionEvents(packageName, '10:00', '10:05'));

    expect(records).toMatchObject([{ label }]);
  });
});
