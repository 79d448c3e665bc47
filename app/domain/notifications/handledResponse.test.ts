import { addHandledResponse } from './handledResponse';

describe('addHandledResponse', () => {
  it('keeps the latest 50 responses', () => {
    const responses = Array.from({ length: 50 }, (_, index) => ({ id: 'a', deliveredAtMs: index }));

    const nextResponses = addHandledResponse(responses, { id: 'a', deliveredAtMs: 50 });

    expect(nextResponses).toHaveLength(50);
    expect(nextResponses[0]).toEqual({ id: 'a', deliveredAtMs: 1 });
  });
});
