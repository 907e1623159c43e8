import { lazy, Suspense, type ComponentType } from 'react';
import { View } from 'react-native';

/** Keeps a heavy library out of start-up: it loads when the component is first drawn. */
export function loadedOnUse<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
) {
  const Loaded = lazy(load);
  const LoadedOnUse = (props: Props) => (
    <Suspense fallback={<View testID="still-loading" />}>
      <Loaded {...props} />
    </Suspense>
  );
  return LoadedOnUse;
}
