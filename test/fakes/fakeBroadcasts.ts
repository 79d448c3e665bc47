export type SystemBroadcast = 'bootCompleted' | 'timeSet' | 'timeZoneChanged' | 'permissionChanged';

/** System broadcasts. Like manifest receivers, their receivers run with the process dead. */
export interface FakeBroadcasts {
  addReceiver(receiver: (broadcast: SystemBroadcast) => void): void;
  sendBroadcast(broadcast: SystemBroadcast): void;
}

export function createFakeBroadcasts(): FakeBroadcasts {
  const receivers: ((broadcast: SystemBroadcast) => void)[] = [];
  return {
    addReceiver: (receiver) => void receivers.push(receiver),
    sendBroadcast: (broadcast) => receivers.forEach((receiver) => receiver(broadcast)),
  };
}
