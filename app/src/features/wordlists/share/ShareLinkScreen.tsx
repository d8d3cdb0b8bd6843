import { Redirect, useLocalSearchParams } from 'expo-router';
import { getSharedTextRoute } from './getSharedTextRoute';

/** `/share?text=…`, which is also the web manifest's share target. */
export function ShareLinkScreen() {
  const { text = '' } = useLocalSearchParams();
  return <Redirect href={getSharedTextRoute(String(text))} />;
}
