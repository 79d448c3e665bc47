import Papa from 'papaparse';
import {
  createTestHabit,
  createTestLogs,
  createTestWaterHabit,
} from '../../../test/fixtures/habits';
import { reviseHabit } from '../habits/habitRevisions';
import { createHistoryCsv } from './historyCsv';

const TODAY = '2027-01-21';

function exportRows(habits, entries = {}) {
  const text = createHistoryCsv(habits, createTestLogs({ [habits[0].id]: entries }), TODAY);
  return Papa.parse(text, { skipEmptyLines: true }).data.slice(1);
}

describe('createHistoryCsv', () => {
  it('starts with a byte order mark and the header', () => {
    expect(createHistoryCsv([], {}, TODAY)).toBe('\ufeffdate,habit,count,target,unit,status\r\n');
  });

  it('has a row for each day from the start to today', () => {
    const habit = createTestHabit({ startDate: '2027-01-17', dailyTarget: 2, unit: 'pages' });

    const rows = exportRows([habit], { '2027-01-17': 2, '2027-01-18': 1, '2027-01-19': 'skipped' });

    expect(rows).toEqual([
      ['2027-01-17', 'Read', '2', '2', 'pages', 'done'],
      ['2027-01-18', 'Read', '1', '2', 'pages', 'partly done'],
      ['2027-01-19', 'Read', '0', '2', 'pages', 'skipped'],
      ['2027-01-20', 'Read', '0', '2', 'pages', 'missed'],
      ['2027-01-21', 'Read', '0', '2', 'pages', 'pending'],
    ]);
  });

  it.each([
    ['Tea, green', 'Tea, green'],
    ['Say "no"', 'Say "no"'],
    ['Чтение 📚', 'Чтение 📚'],
    ['10 push-ups', '10 push-ups'],
    ['=1+1', "'=1+1"],
    ['=1\n+1', "'=1\n+1"],
    ['+walk', "'+walk"],
    ['-sugar', "'-sugar"],
    ['@home', "'@home"],
    ['5/3/1', "'5/3/1"],
  ])('keeps %j as one text cell, as a name and as a unit', (text, expectedCell) => {
    const habit = createTestHabit({ name: text, unit: text, startDate: TODAY });

    expect(exportRows([habit])).toEqual([[TODAY, expectedCell, '0', '1', expectedCell, 'pending']]);
  });

  it('gives each day the target that it had then', () => {
    const habit = createTestHabit({ startDate: '2027-01-20', dailyTarget: 6 });

    const rows = exportRows([reviseHabit(habit, { dailyTarget: 8 }, TODAY)]);

    expect(rows.map((row) => row[3])).toEqual(['6', '8']);
  });

  it('counts water in glasses', () => {
    const rows = exportRows([createTestWaterHabit({ startDate: TODAY })], { [TODAY]: 830 });

    expect(rows).toEqual([[TODAY, 'Water', '3', '8', 'glasses', 'partly done']]);
  });

  it('starts each habit on its own start date', () => {
    const habits = ['2027-01-20', TODAY].map((startDate) => createTestHabit({ startDate }));

    expect(exportRows(habits).map(([date]) => date)).toEqual(['2027-01-20', TODAY, TODAY]);
  });

  it('includes an entry that travel has left after today', () => {
    const rows = exportRows([createTestHabit({ startDate: TODAY })], { '2027-01-22': 1 });

    expect(rows.map(([date]) => date)).toEqual([TODAY, '2027-01-22']);
  });
});
