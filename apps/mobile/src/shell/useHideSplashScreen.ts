import { SplashScreen } from 'expo-router';
import { useEffect } from 'react';

export function useHideSplashScreen(): void {
  useEffect(() => {
    void SplashScreen.hideAsync();
  }, []);
}
