import { DEFAULT_ACTION_IDENTIFIER } from 'expo-notifications';
import { TEST_REMINDER_PAYLOAD as payload } from '../../../test/fixtures/notifications';
import { setTimeZone } from '../../../test/support/testDevice';
import { parseResponse, toTriggerInput } from './notificationMapping';

function createNativeResponse(actionIdentifier, content) {
  return { actionIdentifier, notification: { date: 1000, request: { identifier: 'a', content } } };
}

describe('parseResponse', () => {
  it.each([
    ['listener', { data: payload }],
    ['background task', { dataString: JSON.stringify(payload) }],
  ])('reads a button tap from the %s', (_source, content) => {
    expect(parseResponse(createNativeResponse('logUnit', content))).toEqual({
      actionId: 'logUnit',
      notification: { id: 'a', deliveredAtMs: 1000, payload },
    });
  });

  it('reads the default action as a tap on the body', () => {
    const response = createNativeResponse(DEFAULT_ACTION_IDENTIFIER, { data: payload });

    expect(parseResponse(response).actionId).toBeNull();
  });

  it.each([{}, { data: { kind: 'unknown' } }])('returns null for the content %j', (content) => {
    expect(parseResponse(createNativeResponse('logUnit', content))).toBeNull();
  });
});

describe('toTriggerInput', () => {
  it.each([
    ['daily', { type: 'daily', hour: 18, minute: 30 }],
    ['none', { type: 'date', date: new Date('2027-01-21T17:30Z') }],
  ])('maps the repeat %s', (repeat, expectedTrigger) => {
    setTimeZone('Europe/Berlin');

    const trigger = toTriggerInput(Date.parse('2027-01-21T17:30Z'), repeat, 'habitReminder');

    expect(trigger).toEqual({ ...expectedTrigger, channelId: 'habitReminder' });
  });
});
