import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as v from 'valibot';

import { dateSchema, projectSchema } from '../../domain/schemas';
import type { Notifier, PermissionStatus, ReminderResponse } from '../types';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'reminder';
const LOG_ACTION_ID = 'log';

/** iOS truncates a trigger to whole seconds and throws unless the result is in the future. */
const MIN_TRIGGER_DELAY_MS = 2000;

const reminderDataSchema = v.object({ projectId: projectSchema.entries.id, date: dateSchema });

const RESPONSE_ACTIONS = new Map<string, ReminderResponse['action']>([
  [Notifications.DEFAULT_ACTION_IDENTIFIER, 'open'],
  [LOG_ACTION_ID, 'log'],
]);

async function registerChannelAndCategory(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      description: 'Today’s amount, and a warning when a project falls behind.',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
    {
      identifier: LOG_ACTION_ID,
      buttonTitle: 'Log progress',
      options: { opensAppToForeground: true },
    },
  ]);
}

/** Android users can block the channel while the app's own permission stays granted. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function resolvePermissionStatus(status: PermissionStatus): Promise<PermissionStatus> {
  return status === 'granted' && (await isChannelBlocked()) ? 'denied' : status;
}

function listProjectIdentifiers(
  requests: readonly Notifications.NotificationRequest[],
  projectId: string,
): string[] {
  return requests
    .map((request) => request.identifier)
    .filter((identifier) => identifier.startsWith(`${projectId}_`));
}

/** Returns null for an unknown action, or for data that does not match `reminderDataSchema`. */
function parseResponse(response: Notifications.NotificationResponse): ReminderResponse | null {
  const action = RESPONSE_ACTIONS.get(response.actionIdentifier);
  const data = v.safeParse(reminderDataSchema, response.notification.request.content.data);
  return action && data.success ? { ...data.output, action } : null;
}

/** Local reminders on expo-notifications. It never requests a push token. */
export function createDeviceNotifier(): Notifier {
  let isRegistered = false;
  let lastResponseKey: string | undefined;

  async function ensureRegistered(): Promise<void> {
    if (isRegistered) return;
    await registerChannelAndCategory();
    isRegistered = true;
  }

  function deliverResponse(
    response: Notifications.NotificationResponse,
    listener: (response: ReminderResponse) => void,
  ): void {
    Notifications.clearLastNotificationResponse();
    // The response that launched the app can arrive both as an event and as the last response.
    const { date, request } = response.notification;
    const responseKey = `${request.identifier} ${date} ${response.actionIdentifier}`;
    if (responseKey === lastResponseKey) return;
    lastResponseKey = responseKey;

    const reminderResponse = parseResponse(response);
    if (!reminderResponse) return;
    if (Platform.OS === 'android' && reminderResponse.action === 'log') {
      // Android dismisses a notification after a tap on its body, but not on an action button.
      Notifications.dismissNotificationAsync(request.identifier).catch((error: unknown) =>
        console.warn(`Failed to dismiss notification ${request.identifier}.`, error),
      );
    }
    listener(reminderResponse);
  }

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    /** Schedules nothing when `fireAt` has passed, which can happen while earlier calls run. */
    async schedule(projectId, kind, fireAt, { title, body, date }) {
      await ensureRegistered();
      const identifier = `${projectId}_${kind}_${fireAt.getTime()}`;
      if (fireAt.getTime() - Date.now() < MIN_TRIGGER_DELAY_MS) return identifier;
      return Notifications.scheduleNotificationAsync({
        identifier,
        content: {
          title,
          body,
          sound: true,
          categoryIdentifier: CATEGORY_ID,
          data: { projectId, date },
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    async cancelForProject(projectId) {
      const pending = await Notifications.getAllScheduledNotificationsAsync();
      await Promise.all(
        listProjectIdentifiers(pending, projectId).map((identifier) =>
          Notifications.cancelScheduledNotificationAsync(identifier),
        ),
      );
      const presented = await Notifications.getPresentedNotificationsAsync();
      const delivered = presented.map((notification) => notification.request);
      await Promise.all(
        listProjectIdentifiers(delivered, projectId).map((identifier) =>
          Notifications.dismissNotificationAsync(identifier),
        ),
      );
    },

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    async requestPermission() {
      // Android 13 shows the permission dialog only once the app has a channel.
      await ensureRegistered();
      const { status } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowBadge: false },
      });
      return resolvePermissionStatus(status);
    },

    /** Android 13 and later report `denied`, not `undetermined`, before the first request. */
    async getPermissionStatus() {
      const { status } = await Notifications.getPermissionsAsync();
      return resolvePermissionStatus(status);
    },

    addResponseListener(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
        deliverResponse(response, listener),
      );
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) deliverResponse(launchResponse, listener);
      return () => subscription.remove();
    },
  };
}
