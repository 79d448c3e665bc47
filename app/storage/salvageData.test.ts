import { z } from 'zod';
import { salvageData } from './salvageData';

describe('salvageData', () => {
  it('drops the invalid elements of an array', () => {
    expect(salvageData(z.array(z.int()), [1, 'two', 3], [])).toEqual([1, 3]);
  });

  it('drops the invalid entries of a nested record', () => {
    const schema = z.record(z.string(), z.record(z.iso.date(), z.int()));
    const data = { water: { '2027-01-20': 8, '2027-01-21': null, '2027-02-30': 1 } };

    expect(salvageData(schema, data, {})).toEqual({ water: { '2027-01-20': 8 } });
  });

  it('replaces only the invalid field of an object with its default', () => {
    const schema = z.object({ size: z.int(), name: z.string() });

    const data = salvageData(schema, { size: 'large', name: 'Ink' }, { size: 1, name: 'Paper' });

    expect(data).toEqual({ size: 1, name: 'Ink' });
  });

  it.each([null, 7, 'text', {}])('returns the default for %j instead of an array', (data) => {
    expect(salvageData(z.array(z.int()), data, [0])).toEqual([0]);
  });
});
