import { createFormatters } from '../common/formatters';
import { getClockText } from './clockText';

function createLocale(languageTag, uses24HourClock = false) {
  return { uses24HourClock, ...createFormatters({ languageTag, uses24HourClock }) };
}

describe('getClockText', () => {
  it.each([
    ['en-US', '', 'PM'],
    ['ja-JP', '午後', ''],
    ['zh-CN', '下午', ''],
    ['es-ES', '', expect.stringMatching(/^p\.\sm\.$/)],
    ['ar-EG', '', 'م'],
  ])('puts the day period where %s writes it', (languageTag, prefix, suffix) => {
    expect(getClockText('14:08', createLocale(languageTag))).toEqual({
      hour: '2',
      minute: '08',
      prefix,
      suffix,
    });
  });

  it.each(['00:05', '12:05'])('shows the hour of %s as 12 on a 12-hour clock', (time) => {
    expect(getClockText(time, createLocale('en-US')).hour).toBe('12');
  });

  it('has a padded hour and no day period on a 24-hour clock', () => {
    expect(getClockText('00:05', createLocale('ja-JP', true))).toEqual({
      hour: '00',
      minute: '05',
      prefix: '',
      suffix: '',
    });
  });
});
