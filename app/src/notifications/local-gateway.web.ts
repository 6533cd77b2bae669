import type { PushGateway } from './push-gateway';

const nothing = () => Promise.resolve();

/** A browser cannot schedule notifications. The badge on the To-do tab does the reminding. */
export const gateway: PushGateway = {
  register: nothing,
  schedule: nothing,
  onReceive: () => () => {},
  scheduled: () => Promise.resolve([]),
  cancel: nothing,
  permission: () => Promise.resolve('unsupported'),
  requestPermission: nothing,
};
