export { RenderErrorScreen as ErrorBoundary } from '../shell/RenderErrorScreen';
export { RootLayout as default } from '../shell/RootLayout';
