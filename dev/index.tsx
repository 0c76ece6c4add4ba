import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { DesktopFrame } from './preview/DesktopFrame';
import { PreviewApp } from './preview/PreviewApp';

const MIN_DESKTOP_WIDTH = 780;

// A wide window shows a phone frame, which loads this page again at a phone's size.
registerRootComponent(window.innerWidth >= MIN_DESKTOP_WIDTH ? DesktopFrame : PreviewApp);
