import { Gauge, HStack, Image, ProgressView, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  privacySensitive,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WidgetIcon } from '../widgetIcons';
import type { MessageModel, ProjectModel } from '../widgetModel';
import type { WidgetProps } from './timeline';

/**
 * The circular and rectangular Lock Screen widgets, which the system colours. The function is
 * serialized, with the same restrictions as `HomeScreenLayout`.
 */
export function LockScreenLayout(props: WidgetProps, environment: WidgetEnvironment) {
  'widget';
  if (!props.content) {
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Countback</Text>;
  }

  const { model, symbolNames } = props.content;

  const renderText = (text: string, size: number, isBold = false, minScale = 0.6) => (
    <Text
      modifiers={[
        font({ size, weight: isBold ? 'bold' : 'medium', design: 'rounded' }),
        lineLimit(1),
        minimumScaleFactor(minScale),
      ]}
    >
      {text}
    </Text>
  );

  const renderIcon = (icon: WidgetIcon, size: number) => (
    <Image systemName={symbolNames[icon]} modifiers={[font({ size, weight: 'semibold' })]} />
  );

  // The widget runtime drops a gauge's labels, so the label is stacked on top of it.
  const renderCircle = (progress: number, headline: string, caption: string, icon?: WidgetIcon) => (
    <ZStack>
      <Gauge value={progress} modifiers={[gaugeStyle('circularCapacity')]} />
      <VStack spacing={0} modifiers={[frame({ width: 38 })]}>
        {icon ? renderIcon(icon, 16) : renderText(headline, 20, true, 0.3)}
        {renderText(caption, 9)}
      </VStack>
    </ZStack>
  );

  const renderProject = (project: ProjectModel) =>
    environment.widgetFamily === 'accessoryCircular' ? (
      renderCircle(project.progress, project.headline, project.ringCaption, project.icon)
    ) : (
      <VStack alignment="leading" spacing={2} modifiers={[privacySensitive()]}>
        {renderText(project.name, 14, true, 0.9)}
        <HStack alignment="firstTextBaseline" spacing={4}>
          {project.icon && renderIcon(project.icon, 15)}
          {renderText(project.headline, project.icon ? 18 : 24, true)}
          {!project.icon && renderText(project.ringCaption, 14)}
        </HStack>
        <ProgressView value={project.progress} />
      </VStack>
    );

  const renderMessage = (message: MessageModel) =>
    environment.widgetFamily === 'accessoryCircular' ? (
      renderCircle(0, '', message.shortMessage, message.icon)
    ) : (
      <HStack spacing={8}>
        {renderIcon(message.icon, 20)}
        <Text modifiers={[font({ size: 14, weight: 'semibold', design: 'rounded' })]}>
          {message.message}
        </Text>
      </HStack>
    );

  return (
    <ZStack
      modifiers={[
        containerBackground('clear', 'widget'),
        widgetURL(model.url),
        accessibilityElement('ignore'),
        accessibilityLabel(model.accessibilityLabel),
      ]}
    >
      {model.kind === 'project' ? renderProject(model) : renderMessage(model)}
    </ZStack>
  );
}
