import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createSequentialId, MONDAY } from '../../../../test/factories';
import { createDeviceNotifier } from '../notifier';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  DEFAULT_ACTION_IDENTIFIER: 'default-action',
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const isAndroid = Platform.OS === 'android';
const PROJECT_ID = createSequentialId();
const NOW = new Date(`${MONDAY}T09:00:00Z`);
const EVENING = new Date(`${MONDAY}T19:00:00Z`);
const MESSAGE = { title: 'Essay', body: '10 pages to go today.', date: MONDAY };
const removeSubscription = jest.fn();

function buildRequest(identifier: string, data: object = { projectId: PROJECT_ID, date: MONDAY }) {
  return { identifier, content: { data } } as Notifications.NotificationRequest;
}

function buildResponse(actionIdentifier: string, request = buildRequest('first')) {
  return { actionIdentifier, notification: { date: EVENING.getTime(), request } };
}

function emitResponse(response: Notifications.NotificationResponse): void {
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
}

function setPermissionStatus(status: string): void {
  const permissions = { status } as Notifications.NotificationPermissionsStatus;
  library.getPermissionsAsync.mockResolvedValue(permissions);
  library.requestPermissionsAsync.mockResolvedValue(permissions);
}

function addListener(): jest.Mock {
  const listener = jest.fn();
  createDeviceNotifier().addResponseListener(listener);
  return listener;
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  for (const member of Object.values(library)) if (jest.isMockFunction(member)) member.mockReset();
  library.scheduleNotificationAsync.mockImplementation(async ({ identifier = '' }) => identifier);
  library.dismissNotificationAsync.mockResolvedValue();
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove: removeSubscription });
  setPermissionStatus('granted');
});

describe('scheduling', () => {
  it('uses a date trigger, the reminder channel and the reminder category', async () => {
    const identifier = await createDeviceNotifier().schedule(PROJECT_ID, 'daily', EVENING, MESSAGE);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier,
      content: {
        title: 'Essay',
        body: '10 pages to go today.',
        sound: true,
        categoryIdentifier: 'reminder',
        data: { projectId: PROJECT_ID, date: MONDAY },
      },
      trigger: { type: 'date', date: EVENING, channelId: 'reminders' },
    });
  });

  it('registers a "Log progress" action that opens the app', async () => {
    await createDeviceNotifier().schedule(PROJECT_ID, 'daily', EVENING, MESSAGE);

    expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith('reminder', [
      { identifier: 'log', buttonTitle: 'Log progress', options: { opensAppToForeground: true } },
    ]);
  });

  it('retries the registration after it fails', async () => {
    const notifier = createDeviceNotifier();
    library.setNotificationCategoryAsync.mockRejectedValueOnce(new Error('Unavailable'));

    await expect(notifier.schedule(PROJECT_ID, 'daily', EVENING, MESSAGE)).rejects.toThrow();
    await notifier.schedule(PROJECT_ID, 'daily', EVENING, MESSAGE);

    expect(library.setNotificationCategoryAsync).toHaveBeenCalledTimes(2);
  });

  it.each([-60_000, 0, 999])('schedules nothing %i ms from now', async (delay) => {
    const fireAt = new Date(NOW.getTime() + delay);

    await createDeviceNotifier().schedule(PROJECT_ID, 'daily', fireAt, MESSAGE);

    expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('shows a reminder that fires while the app is open', async () => {
    createDeviceNotifier();
    const handler = library.setNotificationHandler.mock.lastCall?.[0];

    const behavior = await handler?.handleNotification(buildResponse('log').notification);

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
  });
});

describe('cancelling', () => {
  it('removes the pending and delivered reminders of one project only', async () => {
    const notifier = createDeviceNotifier();
    const pendingId = await notifier.schedule(PROJECT_ID, 'daily', EVENING, MESSAGE);
    const deliveredId = await notifier.schedule(PROJECT_ID, 'risk', EVENING, MESSAGE);
    const otherId = await notifier.schedule(createSequentialId(), 'daily', EVENING, MESSAGE);
    library.getAllScheduledNotificationsAsync.mockResolvedValue(
      [pendingId, otherId].map((id) => buildRequest(id)),
    );
    library.getPresentedNotificationsAsync.mockResolvedValue(
      [deliveredId, otherId].map((id) => ({ date: 0, request: buildRequest(id) })),
    );

    await notifier.cancelForProject(PROJECT_ID);

    expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([[pendingId]]);
    expect(library.dismissNotificationAsync.mock.calls).toEqual([[deliveredId]]);
  });

  it('removes all pending and delivered reminders', async () => {
    await createDeviceNotifier().cancelAll();

    expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('permission', () => {
  it.each(['granted', 'denied', 'undetermined'])('reports %s without asking', async (status) => {
    setPermissionStatus(status);

    expect(await createDeviceNotifier().getPermissionStatus()).toBe(status);
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('reports a refused request', async () => {
    setPermissionStatus('denied');

    expect(await createDeviceNotifier().requestPermission()).toBe('denied');
  });

  it('creates a channel before the request, on Android only', async () => {
    await createDeviceNotifier().requestPermission();

    const [requestOrder = 0] = library.requestPermissionsAsync.mock.invocationCallOrder;
    const channelOrders = library.setNotificationChannelAsync.mock.invocationCallOrder;
    expect(channelOrders.map((order) => order < requestOrder)).toEqual(isAndroid ? [true] : []);
  });

  it('counts a blocked channel as denied, on Android only', async () => {
    library.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    } as Notifications.NotificationChannel);

    expect(await createDeviceNotifier().getPermissionStatus()).toBe(
      isAndroid ? 'denied' : 'granted',
    );
  });
});

describe('responses', () => {
  it.each([
    ['default-action', 'open'],
    ['log', 'log'],
  ])('maps the action identifier %s to %s', (actionIdentifier, action) => {
    const listener = addListener();

    emitResponse(buildResponse(actionIdentifier));

    expect(listener.mock.calls).toEqual([[{ projectId: PROJECT_ID, date: MONDAY, action }]]);
  });

  it('delivers and clears the response that launched the app', () => {
    library.getLastNotificationResponse.mockReturnValue(buildResponse('log'));

    expect(addListener()).toHaveBeenCalledTimes(1);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('ignores the event that repeats the launch response, but not the next response', () => {
    library.getLastNotificationResponse.mockReturnValue(buildResponse('log'));
    const listener = addListener();

    emitResponse(buildResponse('log'));
    emitResponse(buildResponse('default-action', buildRequest('second')));

    expect(listener.mock.calls.map(([response]) => response.action)).toEqual(['log', 'open']);
  });

  it.each([
    ['an unknown action', buildResponse('snooze')],
    ['missing data', buildResponse('log', buildRequest('first', {}))],
    [
      'an invalid date',
      buildResponse('log', buildRequest('first', { projectId: PROJECT_ID, date: '2027-02-30' })),
    ],
  ])('ignores %s', (_description, response) => {
    const listener = addListener();

    emitResponse(response);

    expect(listener).not.toHaveBeenCalled();
  });

  it('dismisses the notification after its action button, on Android only', () => {
    addListener();

    emitResponse(buildResponse('log'));

    expect(library.dismissNotificationAsync.mock.calls).toEqual(isAndroid ? [['first']] : []);
  });

  it('removes its subscription on unsubscribe', () => {
    const unsubscribe = createDeviceNotifier().addResponseListener(jest.fn());

    unsubscribe();

    expect(removeSubscription).toHaveBeenCalled();
  });
});
