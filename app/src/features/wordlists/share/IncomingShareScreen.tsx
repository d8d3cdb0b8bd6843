import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '../../../services/appServices';
import { getSharedTextRoute } from './getSharedTextRoute';

/** expo-sharing opens `<scheme>://expo-sharing` after another app has shared something with this one. */
export function IncomingShareScreen() {
  const { takeSharedText } = useServices();
  useFocusEffect(useCallback(() => router.replace(getSharedTextRoute(takeSharedText())), [takeSharedText]));
  return null;
}
