import {
  Circle,
  HStack,
  Image,
  ProgressView,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  cornerRadius,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  opacity,
  padding,
  rotationEffect,
  strokeBorder,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WidgetIcon } from '../widgetIcons';
import type { MessageModel, ProjectModel } from '../widgetModel';
import type { WidgetProps } from './timeline';

/**
 * The small and medium widgets. Babel serializes this function to a string, so it can refer only
 * to its parameters and to `@expo/ui`, and cannot use syntax that needs a Babel helper (spread).
 */
export function HomeScreenLayout(props: WidgetProps, environment: WidgetEnvironment) {
  'widget';
  if (!props.content) {
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Countback</Text>;
  }

  const RING_SIZE = 116;
  const RING_WIDTH = 11;
  const { model, symbolNames } = props.content;
  const colors = props.content.colors[environment.colorScheme ?? 'light'];
  // A tinted Home Screen gives all opaque content one colour, so a fill would hide its text.
  const isFullColor = (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';

  // `Text` applies its modifiers twice, so padding and backgrounds belong on a stack around it.
  const renderText = (
    text: string,
    size: number,
    color: string,
    isBold = false,
    minScale = 0.6,
  ) => (
    <Text
      modifiers={[
        font({ size, weight: isBold ? 'bold' : 'regular', design: 'rounded' }),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(minScale),
      ]}
    >
      {text}
    </Text>
  );

  const renderIcon = (icon: WidgetIcon, size: number, color: string) => (
    <Image
      systemName={symbolNames[icon]}
      color={color}
      modifiers={[font({ size, weight: 'semibold' })]}
    />
  );

  const renderFooter = (project: ProjectModel, dueText: string, size: number) => (
    <HStack spacing={0}>
      <HStack
        spacing={3}
        modifiers={[
          padding({ horizontal: 6, vertical: 4 }),
          background(isFullColor ? colors.badgeBackground : 'clear'),
          cornerRadius(8),
          fixedSize({ horizontal: true, vertical: true }),
        ]}
      >
        {renderIcon(project.riskIcon, size - 1, colors.badgeText)}
        {renderText(project.riskLabel, size, colors.badgeText, true)}
      </HStack>
      <Spacer minLength={4} />
      {renderText(dueText, size, colors.secondaryText)}
    </HStack>
  );

  // `@expo/ui` cannot trim a shape, so the arc is the first dash of a dashed border.
  const renderArc = (progress: number, color: string, arcOpacity: number) => {
    const circumference = Math.PI * (RING_SIZE - RING_WIDTH);
    const dash = [progress * circumference, circumference];
    return (
      <Circle
        modifiers={[
          opacity(0),
          strokeBorder({
            content: color,
            shape: 'circle',
            style: { lineWidth: RING_WIDTH, lineCap: 'round', dash },
          }),
          rotationEffect(-90),
          opacity(arcOpacity),
        ]}
      />
    );
  };

  const renderHeadline = (project: ProjectModel) =>
    project.isCaptionInline ? (
      <HStack alignment="firstTextBaseline" spacing={4}>
        {renderText(project.headline, 44, colors.tone, true)}
        {renderText(project.caption, 13, colors.secondaryText)}
      </HStack>
    ) : (
      <VStack alignment="leading" spacing={0} modifiers={[padding({ bottom: 4 })]}>
        <HStack spacing={5}>
          {project.icon && renderIcon(project.icon, 17, colors.tone)}
          {renderText(project.headline, project.icon ? 20 : 28, colors.tone, true)}
        </HStack>
        {renderText(project.caption, 12, colors.secondaryText)}
      </VStack>
    );

  const renderSmall = (project: ProjectModel) => (
    <VStack alignment="leading" spacing={0}>
      {renderText(project.name, 15, colors.text, true, 0.85)}
      {renderText(project.dateText, 12, colors.secondaryText)}
      <Spacer minLength={0} />
      {renderHeadline(project)}
      <ProgressView
        value={project.progress}
        modifiers={[tint(colors.tone), padding({ bottom: 8 })]}
      />
      {renderFooter(project, project.shortDueText, 11)}
    </VStack>
  );

  const renderMedium = (project: ProjectModel) => (
    <HStack spacing={16}>
      <ZStack modifiers={[frame({ width: RING_SIZE, height: RING_SIZE })]}>
        {isFullColor ? renderArc(1, colors.ringTrack, 1) : renderArc(1, colors.tone, 0.25)}
        {project.progress > 0 && renderArc(project.progress, colors.tone, 1)}
        <VStack spacing={project.icon ? 4 : -2} modifiers={[frame({ width: 78 })]}>
          {project.icon
            ? renderIcon(project.icon, 30, colors.tone)
            : renderText(project.headline, 44, colors.text, true, 0.3)}
          {renderText(project.ringCaption, 13, colors.secondaryText)}
        </VStack>
      </ZStack>
      <VStack alignment="leading" spacing={5}>
        {renderText(project.name, 18, colors.text, true, 0.85)}
        {renderText(project.dateText + ' · ' + project.detail, 13, colors.secondaryText)}
        <ProgressView
          value={project.totalProgress}
          modifiers={[tint(colors.accent), padding({ top: 4 })]}
        />
        {renderText(project.totalText, 13, colors.secondaryText)}
        {renderFooter(project, project.dueText, 13)}
      </VStack>
    </HStack>
  );

  const renderMessage = (message: MessageModel) => (
    <VStack spacing={10}>
      {renderIcon(message.icon, 30, colors.accent)}
      <Text
        modifiers={[
          font({ size: 16, weight: 'semibold', design: 'rounded' }),
          foregroundStyle(colors.text),
          multilineTextAlignment('center'),
        ]}
      >
        {message.message}
      </Text>
    </VStack>
  );

  const renderProject = environment.widgetFamily === 'systemMedium' ? renderMedium : renderSmall;
  // iOS 16 has neither content margins nor container backgrounds.
  const legacyModifiers = environment.widgetContentMargins
    ? []
    : [
        padding({ all: 16 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity }),
        background(colors.background),
      ];

  return (
    <ZStack
      modifiers={legacyModifiers.concat([
        containerBackground(colors.background, 'widget'),
        widgetURL(model.url),
        accessibilityElement('ignore'),
        accessibilityLabel(model.accessibilityLabel),
      ])}
    >
      {model.kind === 'project' ? renderProject(model) : renderMessage(model)}
    </ZStack>
  );
}
