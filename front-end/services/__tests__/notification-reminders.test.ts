import * as Notifications from 'expo-notifications';

import { notificationReminders } from '../notification-reminders';

let mockPendingRequests = [];
let mockLastResponse = null;

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(async (request) => mockPendingRequests.push(request)),
  cancelAllScheduledNotificationsAsync: async () => (mockPendingRequests = []),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
}));

const NOW = new Date('2027-01-19T12:00Z');
const EVENING = new Date('2027-01-19T21:00Z');
const MORNING = new Date('2027-01-20T07:30Z');
const LATER_MORNING = new Date('2027-01-20T08:00Z');

function listPendingReminders() {
  return mockPendingRequests.map(({ content, trigger }) => [content.data.kind, trigger.date]);
}

function buildResponse(identifier: string, kind: string) {
  return { notification: { request: { identifier, content: { data: { kind } } } } };
}

function emitResponse(response) {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
});

describe('permission', () => {
  it('creates the Android channel before the prompt', async () => {
    await notificationReminders.requestPermission();

    expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'denied'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'denied'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
    [{ status: 'denied', granted: true, canAskAgain: true }, 'blocked'],
  ])('maps %j to %s', async (nativeStatus, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(nativeStatus);

    expect(await notificationReminders.getPermission()).toBe(expectedPermission);
  });
});

describe('scheduling', () => {
  it('schedules one reminder for each instant', async () => {
    await notificationReminders.schedule([MORNING], [EVENING]);

    expect(listPendingReminders()).toEqual([
      ['evening', EVENING],
      ['morning', MORNING],
    ]);
  });

  it('keeps only the last of two concurrent schedules', async () => {
    await Promise.all([
      notificationReminders.schedule([MORNING], [EVENING]),
      notificationReminders.schedule([LATER_MORNING], []),
    ]);

    expect(listPendingReminders()).toEqual([['morning', LATER_MORNING]]);
  });

  it('cancels a schedule that is still being written', async () => {
    await Promise.all([
      notificationReminders.schedule([MORNING], [EVENING]),
      notificationReminders.cancelAll(),
    ]);

    expect(listPendingReminders()).toEqual([]);
  });

  it('skips an instant that has passed', async () => {
    await notificationReminders.schedule([MORNING], [NOW]);

    expect(listPendingReminders()).toEqual([['morning', MORNING]]);
  });

  it('schedules again after a call has rejected', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('native error'));
    await expect(notificationReminders.schedule([MORNING], [])).rejects.toThrow('native error');

    await notificationReminders.schedule([MORNING], []);

    expect(listPendingReminders()).toEqual([['morning', MORNING]]);
  });

  it('dismisses the delivered reminders of the previous schedule', async () => {
    await notificationReminders.schedule([MORNING], []);

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('taps', () => {
  it('reports the kind of a tapped reminder', () => {
    const listener = jest.fn();
    notificationReminders.addTapListener(listener);

    emitResponse(buildResponse('evening-1', 'evening'));

    expect(listener.mock.calls).toEqual([['evening']]);
  });

  it('reports the launching tap to the first listener only', () => {
    const listener = jest.fn();
    mockLastResponse = buildResponse('morning-2', 'morning');

    notificationReminders.addTapListener(listener);
    notificationReminders.addTapListener(listener);

    expect(listener.mock.calls).toEqual([['morning']]);
  });

  it('reports the launching tap once when it also arrives as an event', () => {
    const listener = jest.fn();
    mockLastResponse = buildResponse('morning-3', 'morning');
    notificationReminders.addTapListener(listener);

    emitResponse(buildResponse('morning-3', 'morning'));

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
