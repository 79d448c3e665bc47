import { readBackup } from './readBackup';

const readText = () => Promise.reject(new Error('Unable to open input stream'));

describe('readBackup', () => {
  it('refuses a file above 20 MB before reading it', async () => {
    const result = await readBackup(async () => ({ sizeBytes: 20_000_001, readText }));

    expect(result.reason).toBe('oversizedFile');
  });

  it('refuses a file that cannot be read', async () => {
    const result = await readBackup(async () => ({ sizeBytes: 20_000_000, readText }));

    expect(result.reason).toBe('unreadableFile');
  });

  it('reports a canceled picker', async () => {
    expect(await readBackup(async () => null)).toEqual({ status: 'canceled' });
  });
});
