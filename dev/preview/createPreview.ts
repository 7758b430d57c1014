import type { DeviceServices } from '@/services';

import { createFakeServices, type FakeServices } from '../fakes';
import { FakeCamera } from '../fakes/images';
import { FakeTokenStore } from '../fakes/storage';
import { FakeMap } from '../fakes/views';
import { FakeSampleViewfinder, setCameraSample } from './camera/FakeSampleViewfinder';
import { fakeDialogGallery, setGallerySelection } from './camera/gallery';
import { fakeBlobTransport, fakeCanvasResizer, fakeDataUrlStore } from './camera/imageServices';
import { applyDeviceState, loadDeviceState, saveDeviceState } from './deviceState';
import { FakeDateDialog } from './FakeDateDialog';
import { FakeTabStorage } from './FakeTabStorage';
import { FakeStreetMarkerMap } from './map/FakeStreetMarkerMap';
import { FakeStreetPinPicker } from './map/FakeStreetPinPicker';
import { convertToDeepLink, type PageOptions } from './pageOptions';
import type { PreviewHandle } from './PreviewHandle';

const POSITION_INTERVAL_MS = 30_000;

interface Preview {
  services: DeviceServices;
  fakes: FakeServices;
  handle: PreviewHandle;
}

function createHandle(fakes: FakeServices): PreviewHandle {
  return {
    updateDevice: changes => {
      saveDeviceState(changes);
      applyDeviceState(fakes, changes);
    },
    setCameraSample,
    setGallerySelection,
    openDeepLink: url => fakes.deepLinks.openUrl(convertToDeepLink(url) ?? url),
    pressNotification: id => fakes.notifier.pressNotification(id),
    getActivity: () => ({
      sharedTexts: fakes.shareSheet.history,
      notifications: fakes.notifier.displayed,
      foregroundTasks: [...fakes.foregroundService.runningTasks.keys()],
    }),
  };
}

export function createPreview({ deepLink }: PageOptions): Preview {
  const fakes: FakeServices = {
    ...createFakeServices(),
    camera: new FakeCamera(FakeSampleViewfinder),
    map: new FakeMap(FakeStreetMarkerMap, FakeStreetPinPicker),
  };
  fakes.deepLinks.initialUrl = deepLink;
  applyDeviceState(fakes, loadDeviceState());
  setInterval(() => fakes.location.emitPosition(), POSITION_INTERVAL_MS);
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () =>
      applyDeviceState(fakes, { isConnected: loadDeviceState().isConnected }),
    );
  }

  const services: DeviceServices = {
    ...fakes,
    storage: new FakeTabStorage('storage:'),
    secureStore: new FakeTabStorage('secure:'),
    tokenStore: new FakeTokenStore(new FakeTabStorage('session:')),
    gallery: fakeDialogGallery,
    imageResizer: fakeCanvasResizer,
    fileStore: fakeDataUrlStore,
    imageTransport: fakeBlobTransport,
    DatePicker: FakeDateDialog,
  };
  return { services, fakes, handle: createHandle(fakes) };
}
