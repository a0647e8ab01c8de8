import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { type Context, type ReactNode, use, useState } from 'react';

type ProvideContext = (content: ReactNode) => ReactNode;

const contextReaders: (() => ProvideContext)[] = [];

/**
 * A sheet's content renders in the window's `SheetOutlet`, outside its screen. Pass each context
 * that a screen provides through this function, so that the content can read it too.
 */
export function forwardToSheets<TValue>(SourceContext: Context<TValue>): Context<TValue> {
  contextReaders.push(function useContextProvider() {
    const value = use(SourceContext);
    return function provideContext(content) {
      return <SourceContext value={value}>{content}</SourceContext>;
    };
  });
  return SourceContext;
}

forwardToSheets(NavigationContext);
forwardToSheets(NavigationRouteContext);

/** Wraps `content` in providers of the values that the caller sees. */
export function useForwardedContexts(content: ReactNode): ReactNode {
  // Modules load lazily, and one more provider would mount the content again.
  const [readers] = useState(() => [...contextReaders]);
  return readers.reduce((wrapped, readContext) => readContext()(wrapped), content);
}
