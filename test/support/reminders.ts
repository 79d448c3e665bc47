import { getLocalDate } from '../../app/domain/time/calendar';
import { getLocalTime } from '../../app/domain/time/timeOfDay';
import type { FakeDevice } from '../fakes/fakeDevice';

/** Returns when each notification was shown, as `YYYY-MM-DD HH:mm` in the current zone. */
export function listDeliveryTimes(device: FakeDevice) {
  return device.notifier.deliveryLog.map(
    ({ deliveredAtMs }) => `${getLocalDate(deliveredAtMs)} ${getLocalTime(deliveredAtMs)}`,
  );
}
