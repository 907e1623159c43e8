import {
  lazy,
  startTransition,
  Suspense,
  useEffect,
  useState,
  type ComponentType,
} from 'react';
import EmptyFrame from '../screens/components/frame/EmptyFrame';

/** An empty frame answers the tap and starts to slide in, while the screen's code loads and draws. */
export function builtOnArrival<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
) {
  const Screen = lazy(load);
  const BuiltOnArrival = (props: Props) => {
    // React would hold a fallback for 300 ms, but not content that a transition replaces.
    const [arrived, setArrived] = useState(false);
    useEffect(() => startTransition(() => setArrived(true)), []);
    return (
      <Suspense fallback={<EmptyFrame />}>
        {arrived ? <Screen {...props} /> : <EmptyFrame />}
      </Suspense>
    );
  };
  return BuiltOnArrival;
}
