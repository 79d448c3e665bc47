import { AMERICAN_LOCALE, BRITISH_LOCALE } from '../../../test/fakes/fakeLocalization';
import { createTestReport } from '../../../test/fixtures/usage';
import { createFormatters } from '../common/formatters';
import { formatAxisLabel, formatShare, formatUsageDuration } from './usageText';

describe('formatUsageDuration', () => {
  it.each([
    [0, '0 min'],
    [59_999, '<1 min'],
    [3_599_999, '59 min'],
    [3_600_000, '1 h'],
    [9_960_000, '2 h 46 min'],
  ])('formats %i ms as "%s"', (durationMs, expected) => {
    expect(formatUsageDuration(durationMs)).toBe(expected);
  });
});

describe('formatShare', () => {
  it.each([
    [0, 0, '0%'],
    [1, 1000, '<1%'],
    [1, 3, '33%'],
  ])('formats %i of %i as "%s"', (partMs, totalMs, expected) => {
    expect(formatShare(partMs, totalMs, createFormatters(BRITISH_LOCALE))).toBe(expected);
  });
});

describe('formatAxisLabel', () => {
  it.each([
    ['18:00', BRITISH_LOCALE],
    ['6 PM', AMERICAN_LOCALE],
  ])('labels an hour as "%s"', (expected, locale) => {
    const report = createTestReport({});

    const label = formatAxisLabel(report, report.segments[18], createFormatters(locale));

    expect(label).toBe(expected);
  });
});
