import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

import type { WidgetNode } from './widgetCases';

const PACKAGE_DIRECTORY = path.dirname(require.resolve('expo-widgets/package.json'));

export type RenderLayout = (layout: string, props: object, environment: object) => WidgetNode;

/** Builds the JavaScript runtime that expo-widgets embeds in the extension, and loads it. */
export function loadWidgetRuntime(): RenderLayout {
  execFileSync(process.execPath, [path.join(PACKAGE_DIRECTORY, 'scripts/build-bundle.mjs')], {
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  const bundlePath = path.join(PACKAGE_DIRECTORY, 'bundle/build/ExpoWidgets.bundle');
  const context = vm.createContext({});
  vm.runInContext(readFileSync(bundlePath, 'utf8'), context);

  return (layout, props, environment) => {
    context.__expoWidgetLayout = vm.runInContext(`(${layout})`, context);
    return context.__expoWidgetRender(props, environment);
  };
}

/** The node types that the extension's Swift code can draw. It silently drops all others. */
export function listSupportedNodeTypes(): string[] {
  const source = readFileSync(
    path.join(PACKAGE_DIRECTORY, 'ios/Widgets/DynamicView.swift'),
    'utf8',
  );
  return source.match(/(?<=case ")[^"]+/g) ?? [];
}
