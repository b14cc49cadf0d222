import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules } from 'react-native';

import { MONDAY, TUESDAY, WEDNESDAY } from '../../../test/factories';
import { deviceWidgetPublisher } from '../../services/device/widgetPublisher';
import { KEY_PREFIX } from '../../storage/records';
import { getPalette } from '../../styles/palette';
import { toInstant } from '../../utils/localTime';
import { SNAPSHOT_KEY } from '../android/snapshotStorage';
import { registerWidgets } from '../registerWidgets';
import {
  buildSnapshot,
  EMPTY_SNAPSHOT,
  listNodes,
  listTexts,
  WIDGET_CASES,
  type WidgetNode,
} from './widgetCases';

// Only the native modules are mocked: the library's own code builds every tree.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-android-widget', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.AndroidWidget = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
  return jest.requireActual('react-native-android-widget');
});

const SMALL = { widgetName: 'SmallFocusWidget', widgetId: 1, width: 160, height: 180 };
const MEDIUM = { widgetName: 'MediumFocusWidget', widgetId: 2, width: 340, height: 180 };
const nativeModule = NativeModules.AndroidWidget;

function getLastDrawing(widget: typeof SMALL): Record<'light' | 'dark', WidgetNode> {
  const calls: [Record<'light' | 'dark', WidgetNode>, string, number][] =
    nativeModule.drawWidgetById.mock.calls;
  const drawing = calls.findLast(([, , widgetId]) => widgetId === widget.widgetId)?.[0];
  if (!drawing) throw new Error(`Widget ${widget.widgetId} was not drawn.`);
  return drawing;
}

async function runHeadlessTask(widget: typeof SMALL, widgetAction = 'WIDGET_UPDATE') {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgets();
  nativeModule.drawWidgetById.mockClear();
  await registerTask.mock.lastCall?.[1]()({ ...widget, widgetAction });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: toInstant(MONDAY, '09:00') });
  jest.clearAllMocks();
  await AsyncStorage.clear();
  nativeModule.getWidgetInfo.mockImplementation(async (widgetName: string) =>
    [SMALL, MEDIUM].filter((widget) => widget.widgetName === widgetName),
  );
});

describe.each(WIDGET_CASES)('state: $state', ({ snapshot, date, small, medium }) => {
  beforeEach(async () => {
    jest.setSystemTime(toInstant(date, '09:00'));
    await deviceWidgetPublisher.publish(snapshot);
  });

  it.each(['light', 'dark'] as const)('draws the small widget in %s mode', (scheme) => {
    expect(listTexts(getLastDrawing(SMALL)[scheme])).toEqual(expect.arrayContaining(small));
  });

  it.each(['light', 'dark'] as const)('draws the medium widget in %s mode', (scheme) => {
    expect(listTexts(getLastDrawing(MEDIUM)[scheme])).toEqual(expect.arrayContaining(medium));
  });
});

describe('publishing', () => {
  it('makes the whole widget one labelled link to the project', async () => {
    const snapshot = buildSnapshot();
    await deviceWidgetPublisher.publish(snapshot);

    const { light } = getLastDrawing(MEDIUM);
    expect(listNodes(light).filter((node) => node.props.clickAction)).toEqual([light]);
    expect(light.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: `countback://project/${snapshot.projectId}` },
      accessibilityLabel: expect.stringContaining('10 of 10 pages to go today'),
    });
  });

  it.each(['light', 'dark'] as const)('uses the %s variant of the accent', async (scheme) => {
    await deviceWidgetPublisher.publish({ ...buildSnapshot(), accent: 'mint' });

    const number = listNodes(getLastDrawing(SMALL)[scheme]).find(
      (node) => node.props.text === '10',
    );
    expect(number?.props.color).toBe(getPalette(scheme, 'mint').accent);
  });

  it('stores the snapshot outside the keys of app storage', async () => {
    await deviceWidgetPublisher.publish(buildSnapshot());

    const keys = await AsyncStorage.getAllKeys();
    expect(keys.map((key) => key.startsWith(KEY_PREFIX))).toEqual([false]);
  });

  it('leaves no key and no text of the previous project when none has focus', async () => {
    await deviceWidgetPublisher.publish(buildSnapshot());
    await deviceWidgetPublisher.publish(EMPTY_SNAPSHOT);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(listTexts(getLastDrawing(SMALL).light)).toEqual(['Set a focus project.']);
  });

  it('draws and then rejects when the snapshot cannot be stored', async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

    await expect(deviceWidgetPublisher.publish(buildSnapshot())).rejects.toThrow('Disk full');
    expect(listTexts(getLastDrawing(SMALL).light)).toContain('Essay');
  });
});

describe('the headless task', () => {
  it.each([
    [TUESDAY, '10'],
    [WEDNESDAY, '14'],
    ['2027-01-25', 'Open Countback to update.'],
    ['2027-01-10', 'Open Countback to update.'],
  ])('on %s shows %s after 10 were logged on Monday', async (date, expectedText) => {
    await deviceWidgetPublisher.publish(buildSnapshot({}, [{ amount: 10 }]));
    jest.setSystemTime(toInstant(date, '00:10'));

    await runHeadlessTask(SMALL);

    expect(listTexts(getLastDrawing(SMALL).light)).toContain(expectedText);
  });

  it('switches to the medium layout when a small widget is widened', async () => {
    await deviceWidgetPublisher.publish(buildSnapshot());

    await runHeadlessTask({ ...SMALL, width: 300 }, 'WIDGET_RESIZED');

    expect(listTexts(getLastDrawing(SMALL).light)).toContain('0 of 50');
  });

  it('asks for a focus project before the first snapshot', async () => {
    await runHeadlessTask(SMALL, 'WIDGET_ADDED');

    expect(listTexts(getLastDrawing(SMALL).light)).toEqual(['Set a focus project.']);
  });

  it.each(['{"projectId":', '{"projectId":"1"}'])(
    'asks to open the app after reading %s',
    async (text) => {
      jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
      await AsyncStorage.setItem(SNAPSHOT_KEY, text);

      await runHeadlessTask(SMALL);

      expect(listTexts(getLastDrawing(SMALL).light)).toEqual(['Open Countback to update.']);
    },
  );

  it('reads only the snapshot key', async () => {
    await runHeadlessTask(SMALL);

    expect(jest.mocked(AsyncStorage.getItem).mock.calls).toEqual([[SNAPSHOT_KEY]]);
  });
});
