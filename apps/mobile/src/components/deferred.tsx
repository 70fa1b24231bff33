import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

/**
 * A component whose code is loaded when it is first shown. Unlike React.lazy it shows the moment
 * it arrives (Suspense holds a reveal back for 300 ms), and a failed load can be tried again.
 */
export function deferred<Props extends object>(
  load: () => Promise<ComponentType<Props>>
): ComponentType<Props> {
  let known: ComponentType<Props> | null = null;
  return function Deferred(props: Props): ReactElement | null {
    const [{ Loaded }, setLoaded] = useState({ Loaded: known });
    useEffect(() => {
      if (Loaded) return;
      load().then(
        (component) => setLoaded({ Loaded: (known = component) }),
        // Thrown inside an update, it reaches the error boundary.
        (error: unknown) =>
          setLoaded(() => {
            throw error;
          })
      );
    }, [Loaded]);
    return Loaded && <Loaded {...props} />;
  };
}
