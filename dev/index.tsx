import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { getAppStore } from '@/shared/redux/store';

import { BannerHost, connectBanners } from './preview/banners';
import { GalleryHost } from './preview/camera/gallery';
import { createPreview } from './preview/createPreview';
import { loadDeviceState } from './preview/deviceState';
import { createHeadlessHandle } from './preview/headless';
import { loadFonts } from './preview/loadFonts';
import { consumePageOptions } from './preview/pageOptions';
import { DesktopLayout } from './preview/panel/DesktopLayout';

const WIDE_WINDOW = window.matchMedia('(min-width: 820px)');

const appUrl = window.location.href;
const options = consumePageOptions();

function startApp(): void {
  const { services, fakes, handle } = createPreview(options);
  window.tumakoPreview = handle;
  if (options.areBannersEnabled) {
    connectBanners(fakes, options.apiUrl);
  }
  // A browser cannot set headers on a WebSocket, so the socket authenticates over polling first.
  const config = {
    apiUrl: options.apiUrl,
    socketTransports: ['polling' as const, 'websocket' as const],
  };
  const renderScreens = (): void =>
    registerRootComponent(() => (
      <>
        <App services={services} config={config} />
        <GalleryHost />
        <BannerHost />
      </>
    ));
  if (loadDeviceState().isHeadless) {
    window.tumakoHeadless = createHeadlessHandle(getAppStore(services, config), renderScreens);
  } else {
    renderScreens();
  }
}

function startDesktopLayout(): void {
  registerRootComponent(() => <DesktopLayout appUrl={appUrl} apiUrl={options.apiUrl} />);
}

WIDE_WINDOW.addEventListener('change', () => window.location.reload());
loadFonts().then(WIDE_WINDOW.matches ? startDesktopLayout : startApp);
