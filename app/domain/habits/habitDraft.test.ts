import { createTestHabit, createTestWaterHabit } from '../../../test/fixtures/habits';
import { habitSchema } from './habit';
import {
  applyTemplate,
  convertGlassSizeDraft,
  createDraftFromHabit,
  createEmptyDraft,
  getDraftDailyVolumeMl,
  validateHabitDraft,
} from './habitDraft';
import { buildHabit } from './habitEdits';
import { HABIT_TEMPLATES } from './habitTemplates';

const formatNumber = new Intl.NumberFormat('en-GB').format;
const validDraft = { ...createEmptyDraft([]), name: 'Stretch' };

function createWaterDraft(text, unit) {
  const draft = createDraftFromHabit(createTestWaterHabit(), unit);
  return { ...draft, glassSize: { ...draft.glassSize, text } };
}

describe('validateHabitDraft', () => {
  it.each([
    ['dailyTarget', '0', 'Choose a target between 1 and 100.'],
    ['dailyTarget', '101', 'Choose a target between 1 and 100.'],
    ['dailyTarget', '2.5', 'Choose a target between 1 and 100.'],
    ['dailyTarget', '', 'Choose a target between 1 and 100.'],
    ['name', '   ', 'Give your habit a name.'],
    ['name', 'a'.repeat(41), 'Use 40 characters or fewer.'],
    ['unit', '', 'Name what you count, such as pages.'],
    ['weekdays', [], 'Choose at least one day.'],
  ])('refuses only %s when it is %j', (field, value, message) => {
    const result = validateHabitDraft({ ...validDraft, [field]: value }, formatNumber);

    expect(result).toEqual({ isValid: false, errors: { [field]: message } });
  });

  it.each([
    ['name', ' Read ', 'Read'],
    ['dailyTarget', '100', 100],
    ['weekdays', [3, 1], [1, 3]],
    ['reminderTimes', ['18:00', '09:00', '18:00'], ['09:00', '18:00']],
  ])('saves %s typed as %j as %j', (field, value, expectedValue) => {
    const { fields } = validateHabitDraft({ ...validDraft, [field]: value }, formatNumber);

    expect(fields[field]).toEqual(expectedValue);
  });

  it.each(['🧘🏽‍♀️', 'ש'])('stores a name of 40 %s whole', (character) => {
    const name = character.repeat(40);

    const { fields } = validateHabitDraft({ ...validDraft, name }, formatNumber);

    expect(habitSchema.parse(buildHabit(fields, 0)).name).toBe(name);
  });

  it.each(HABIT_TEMPLATES)('accepts the $name template', (template) => {
    const { fields } = validateHabitDraft(applyTemplate(validDraft, template), formatNumber);

    expect(fields).toMatchObject(template);
  });
});

describe('glass size', () => {
  it.each([50, 250, 333, 1000])('stays %i ml when saved unedited in fl oz', (amountPerUnit) => {
    const draft = createDraftFromHabit(createTestWaterHabit({ amountPerUnit }), 'flOz');

    expect(validateHabitDraft(draft, formatNumber).fields.amountPerUnit).toBe(amountPerUnit);
  });

  it('keeps a typed size through a switch to fl oz and back', () => {
    const flOzDraft = convertGlassSizeDraft(createWaterDraft('400', 'ml').glassSize, 'flOz');

    expect(convertGlassSizeDraft(flOzDraft, 'ml').text).toBe('400');
  });

  it.each([
    ['49', 'ml', 'Choose a glass size between 50 and 1,000 ml.'],
    ['1001', 'ml', 'Choose a glass size between 50 and 1,000 ml.'],
    ['', 'flOz', 'Choose a glass size between 1.7 and 33.8 fl oz.'],
  ])('is refused as "%s" %s', (text, unit, message) => {
    const { errors } = validateHabitDraft(createWaterDraft(text, unit), formatNumber);

    expect(errors).toEqual({ glassSize: message });
  });

  it.each([
    ['300', 2400],
    ['3', null],
  ])('of %s ml gives a daily volume of %s', (text, expectedMl) => {
    expect(getDraftDailyVolumeMl(createWaterDraft(text, 'ml'))).toBe(expectedMl);
  });
});

describe('createEmptyDraft', () => {
  it('picks the first unused color', () => {
    expect(createEmptyDraft([createTestHabit({ colorId: 'amber' })]).colorId).toBe('pink');
  });
});
