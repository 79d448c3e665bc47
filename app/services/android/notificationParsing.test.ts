import { TEST_REMINDER_PAYLOAD as payload } from '../../../test/fixtures/notifications';
import { parseResponse } from './notificationParsing';

const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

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
