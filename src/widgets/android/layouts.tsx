import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import type { MessageModel, ProjectModel } from '../widgetModel';
import { FONT_FAMILIES, Footer, Icon, ProgressBar, TextLine, type WidgetTheme } from './parts';
import { createRingSvg } from './svg';

interface ProjectProps {
  model: ProjectModel;
  theme: WidgetTheme;
}

interface ProjectLayoutProps extends ProjectProps {
  /** The width inside the widget's padding. */
  width: number;
}

function Headline({ model, theme: { colors, scale } }: ProjectProps) {
  if (model.isCaptionInline) {
    return (
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'flex-end', flexGap: 4 * scale }}>
        <TextLine text={model.headline} size={46 * scale} color={colors.tone} weight="bold" />
        <TextLine text={model.caption} size={13 * scale} color={colors.secondaryText} />
      </FlexWidget>
    );
  }
  return (
    <FlexWidget style={{ marginBottom: 6 * scale }}>
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: 5 * scale }}>
        {model.icon && <Icon name={model.icon} size={20 * scale} color={colors.tone} />}
        <TextLine
          text={model.headline}
          size={(model.icon ? 19 : 30) * scale}
          color={colors.tone}
          weight="bold"
        />
      </FlexWidget>
      <TextLine text={model.caption} size={12 * scale} color={colors.secondaryText} />
    </FlexWidget>
  );
}

export function SmallLayout({ model, theme, width }: ProjectLayoutProps) {
  const { colors, scale } = theme;
  return (
    <FlexWidget style={{ width, height: 'match_parent' }}>
      <TextLine
        text={model.name}
        size={16 * scale}
        color={colors.text}
        weight="semibold"
        overflow="ellipsis"
      />
      <TextLine text={model.dateText} size={12 * scale} color={colors.secondaryText} />
      <FlexWidget style={{ flex: 1, height: 0 }} />
      <Headline model={model} theme={theme} />
      <ProgressBar progress={model.progress} width={width} color={colors.tone} theme={theme} />
      <Footer model={model} dueText={model.shortDueText} fontSize={11 * scale} theme={theme} />
    </FlexWidget>
  );
}

function Ring({ model, size, theme: { colors, scale } }: ProjectProps & { size: number }) {
  const square = { width: size, height: size };
  return (
    <OverlapWidget style={square}>
      <SvgWidget
        svg={createRingSvg(model.progress, colors.tone, colors.ringTrack)}
        style={square}
      />
      <FlexWidget
        style={{
          ...square,
          alignItems: 'center',
          justifyContent: 'center',
          paddingHorizontal: 19 * scale,
        }}
      >
        {model.icon ? (
          <Icon name={model.icon} size={36 * scale} color={colors.tone} />
        ) : (
          <FlexWidget style={{ marginVertical: -5 * scale }}>
            <TextLine
              text={model.headline}
              size={44 * scale}
              color={colors.text}
              weight="bold"
              isCentered
            />
          </FlexWidget>
        )}
        <TextLine
          text={model.ringCaption}
          size={13 * scale}
          color={colors.secondaryText}
          isCentered
        />
      </FlexWidget>
    </OverlapWidget>
  );
}

export function MediumLayout({ model, theme, width }: ProjectLayoutProps) {
  const { colors, scale } = theme;
  const ringSize = 118 * scale;
  const gap = 16 * scale;
  const columnWidth = width - ringSize - gap;
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: gap }}>
      <Ring model={model} size={ringSize} theme={theme} />
      <FlexWidget style={{ width: columnWidth }}>
        <TextLine
          text={model.name}
          size={19 * scale}
          color={colors.text}
          weight="semibold"
          overflow="ellipsis"
        />
        <TextLine
          text={`${model.dateText} · ${model.detail}`}
          size={13 * scale}
          color={colors.secondaryText}
        />
        <FlexWidget style={{ marginTop: 10 * scale, marginBottom: 5 * scale }}>
          <ProgressBar
            progress={model.totalProgress}
            width={columnWidth}
            color={colors.accent}
            theme={theme}
          />
        </FlexWidget>
        <TextLine text={model.totalText} size={13 * scale} color={colors.secondaryText} />
        <Footer model={model} dueText={model.dueText} fontSize={13 * scale} theme={theme} />
      </FlexWidget>
    </FlexWidget>
  );
}

export function MessageLayout({ model, theme }: { model: MessageModel; theme: WidgetTheme }) {
  const { colors, scale } = theme;
  return (
    <FlexWidget style={{ alignItems: 'center', flexGap: 10 * scale }}>
      <Icon name={model.icon} size={32 * scale} color={colors.accent} />
      <TextWidget
        text={model.message}
        allowFontScaling={false}
        style={{
          color: colors.text,
          fontSize: 16 * scale,
          fontFamily: FONT_FAMILIES.semibold,
          textAlign: 'center',
        }}
      />
    </FlexWidget>
  );
}
