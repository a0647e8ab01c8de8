import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  padding,
  shapes,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { ControllerShortcut } from '@/core/document/links/shortcutCatalog';

interface WidgetProps {
  /** Absent in the widget gallery's placeholder. */
  controllers?: ControllerShortcut[];
}

/**
 * The directive turns this function into source text that the widget extension evaluates. It can
 * use @expo/ui and its own parameters only, so it repeats the colors of src/theme/tokens.ts.
 */
function RecentControllersWidget(props: WidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const accent = '#FF7A33';
  const symbols = {
    modular: 'dial.medium',
    daw: 'slider.vertical.3',
    grid: 'square.grid.3x3',
  } as const;
  const nameStyle = [font({ size: 15, weight: 'bold' }), foregroundStyle('#F5F5F6')];
  const typeStyle = [font({ size: 12, weight: 'medium' }), foregroundStyle('#B0B0B8')];
  const rootStyle = [
    frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' }),
    padding({ all: 14 }),
    // containerBackground needs iOS 17.
    background('#0B0B0C'),
    containerBackground('#0B0B0C', 'widget'),
  ];
  const title = (
    <Text modifiers={[font({ size: 13, weight: 'heavy' }), foregroundStyle(accent)]}>
      Faderloom
    </Text>
  );
  const controllers = props.controllers ?? [];
  const latest = controllers[0];

  if (!latest) {
    return (
      <VStack alignment="leading" spacing={6} modifiers={rootStyle}>
        {title}
        <Spacer />
        <Image systemName="plus.circle.fill" size={26} color={accent} />
        <Text modifiers={nameStyle}>Create your first controller</Text>
      </VStack>
    );
  }

  // A small widget is a single tap target.
  if (environment.widgetFamily === 'systemSmall') {
    return (
      <VStack alignment="leading" spacing={4} modifiers={rootStyle.concat(widgetURL(latest.url))}>
        {title}
        <Spacer />
        <Image systemName={symbols[latest.type]} size={28} color={accent} />
        <Text modifiers={nameStyle.concat(lineLimit(2))}>{latest.name}</Text>
        <Text modifiers={typeStyle}>{latest.typeLabel}</Text>
      </VStack>
    );
  }

  const tileStyle = [
    padding({ horizontal: 10 }),
    frame({ maxWidth: Infinity, minHeight: 44, maxHeight: 52, alignment: 'leading' }),
    background('#1E1E21', shapes.roundedRectangle({ cornerRadius: 12 })),
  ];
  const tiles = controllers.map((controller) => (
    <Link key={controller.id} destination={controller.url}>
      <HStack spacing={8} modifiers={tileStyle}>
        <Image systemName={symbols[controller.type]} size={18} color={accent} />
        <VStack alignment="leading" spacing={1}>
          <Text modifiers={nameStyle.concat(lineLimit(1))}>{controller.name}</Text>
          <Text modifiers={typeStyle}>{controller.typeLabel}</Text>
        </VStack>
      </HStack>
    </Link>
  ));
  return (
    <VStack alignment="leading" spacing={6} modifiers={rootStyle}>
      {title}
      <HStack spacing={6}>{tiles.slice(0, 2)}</HStack>
      <HStack spacing={6}>{tiles.slice(2, 4)}</HStack>
    </VStack>
  );
}

export function updateWidget(controllers: ControllerShortcut[]): void {
  createWidget('RecentControllersWidget', RecentControllersWidget).updateSnapshot({ controllers });
}
