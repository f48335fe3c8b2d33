import './scenes.css';

import { type ReactNode, useState } from 'react';

import type { SceneDescriptor, ScenesProps } from './scenes-props';

interface SceneProps {
  descriptor: SceneDescriptor | undefined;
  isFocused: boolean;
}

function Scene({ descriptor, isFocused }: SceneProps): ReactNode {
  const [isMounted, setIsMounted] = useState(isFocused);
  if (!isMounted && (isFocused || !descriptor?.options.lazy)) setIsMounted(true);
  return (
    <div className="scene" aria-hidden={!isFocused || undefined}>
      {isMounted && descriptor?.render()}
    </div>
  );
}

/**
 * Replaces the navigator's own view, which hides a screen with `display: none`. That discards the
 * screen's styles and layout, and a return to it has to compute them again for every row.
 */
export function Scenes({ state, descriptors }: ScenesProps): ReactNode {
  return (
    <div className="scenes">
      {state.routes.map(({ key }, index) => (
        <Scene key={key} descriptor={descriptors[key]} isFocused={index === state.index} />
      ))}
    </div>
  );
}
