import { router } from 'expo-router';

/** Returns to the previous screen, or opens `fallbackPath` when a deep link left no history. */
export function goBack(fallbackPath = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackPath);
}
