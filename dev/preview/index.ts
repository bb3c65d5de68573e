// First, because Socket.IO keeps the WebSocket class that it finds when it is imported.
import './device/networkFault';
import { registerRootComponent } from 'expo';
import { PreviewFrame } from './panel/PreviewFrame';
import { createPreviewApp } from './previewApp';

const MIN_WIDTH_WITH_PANEL = 760;

// The frame loads this same page in a phone-sized iframe, where the app fills the window.
registerRootComponent(
  window.innerWidth >= MIN_WIDTH_WITH_PANEL ? PreviewFrame : createPreviewApp(),
);
