import type { ReminderKind } from '../../src/domain/schemas';
import type {
  Notifier,
  PermissionStatus,
  ReminderMessage,
  ReminderResponse,
} from '../../src/services/types';
import { createChannel } from './channel';

export interface PendingNotification extends ReminderMessage {
  id: string;
  projectId: string;
  kind: ReminderKind;
  fireAt: Date;
}

export interface FakeNotifier extends Notifier {
  pending: PendingNotification[];
  /** The highest number of notifications that were ever pending at once. */
  peakPendingCount: number;
  permission: PermissionStatus;
  /** What the user answers when `permission` is undetermined and the app asks. */
  promptAnswer: PermissionStatus;
  promptCount: number;
  isFailing: boolean;
  /** Taps a notification. Before the app listens, this is the response that launched it. */
  sendResponse(response: ReminderResponse): void;
}

export function createFakeNotifier(): FakeNotifier {
  const responses = createChannel<ReminderResponse>();
  let notificationCount = 0;
  const notifier: FakeNotifier = {
    pending: [],
    peakPendingCount: 0,
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    isFailing: false,
    async schedule(projectId, kind, fireAt, message) {
      if (notifier.isFailing) throw new Error('Simulated scheduling failure');
      notificationCount += 1;
      const id = `notification-${notificationCount}`;
      notifier.pending.push({ id, projectId, kind, fireAt, ...message });
      notifier.peakPendingCount = Math.max(notifier.peakPendingCount, notifier.pending.length);
      return id;
    },
    async cancelForProject(projectId) {
      notifier.pending = notifier.pending.filter((pending) => pending.projectId !== projectId);
    },
    async cancelAll() {
      notifier.pending = [];
    },
    async requestPermission() {
      if (notifier.permission === 'undetermined') {
        notifier.promptCount += 1;
        notifier.permission = notifier.promptAnswer;
      }
      return notifier.permission;
    },
    getPermissionStatus: async () => notifier.permission,
    addResponseListener: responses.addListener,
    sendResponse: responses.send,
  };
  return notifier;
}
