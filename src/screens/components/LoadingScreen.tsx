import QueryState from './QueryState';
import Screen from './Screen';

interface Props {
  title: string;
  query: { error?: unknown; isFetching?: boolean; refetch(): unknown };
}

/** Stands in for a screen until its data comes, or says why it has not. */
const LoadingScreen = ({ title, query }: Props) => (
  <Screen title={title}>
    <QueryState query={query}>{() => null}</QueryState>
  </Screen>
);

export default LoadingScreen;
