import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/**
 * While `isDeferred`, renders `children` at a low priority that a tap interrupts. Use it for
 * content that the learner cannot see yet.
 */
export function DeferredContent({
  isDeferred = true,
  children,
}: PropsWithChildren<{ isDeferred?: boolean }>): ReactNode {
  const deferredChildren = useDeferredValue(children, isDeferred ? null : children);
  return isDeferred ? deferredChildren : children;
}
