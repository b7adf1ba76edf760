// nanoid reads crypto.getRandomValues, which Hermes lacks, so the polyfill is the first import.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { App } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';

function NativeApp(): ReactElement {
  return createElement(App, { createServices: createNativeServices });
}

registerRootComponent(NativeApp);
