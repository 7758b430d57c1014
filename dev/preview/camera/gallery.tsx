import { useEffect, useState, type ReactElement } from 'react';

import type { Gallery, LocalImage } from '@/services';

import { Emitter } from '../../fakes/Emitter';
import type { SampleName } from '../PreviewHandle';
import { SystemDialog } from '../SystemDialog';
import { renderSample, SAMPLE_NAMES } from './samples';

interface GalleryRequest {
  samples: LocalImage[];
  resolve: (images: LocalImage[]) => void;
}

const galleryRequests = new Emitter<GalleryRequest>();
let fixedSelection: SampleName[] | null = null;

export function setGallerySelection(names: SampleName[] | null): void {
  fixedSelection = names;
}

export const fakeDialogGallery: Gallery = {
  async pickImages({ maxCount }) {
    const samples = await Promise.all((fixedSelection ?? SAMPLE_NAMES).map(renderSample));
    const images = fixedSelection
      ? samples
      : await new Promise<LocalImage[]>(resolve => galleryRequests.emit({ samples, resolve }));
    return images.slice(0, maxCount);
  },
};

export function GalleryHost(): ReactElement | null {
  const [request, setRequest] = useState<GalleryRequest | null>(null);
  useEffect(() => galleryRequests.subscribe(setRequest), []);

  if (!request) {
    return null;
  }
  const closeDialog = (images: LocalImage[]): void => {
    setRequest(null);
    request.resolve(images);
  };
  const pickFiles = (files: FileList | null): void =>
    closeDialog([...(files ?? [])].map(file => ({ uri: URL.createObjectURL(file) })));

  return (
    <SystemDialog title="Photos" onCancel={() => closeDialog([])}>
      <div className="gallery">
        {request.samples.map((sample, index) => (
          <button key={SAMPLE_NAMES[index]} type="button" onClick={() => closeDialog([sample])}>
            <img src={sample.uri} alt={`Sample ${SAMPLE_NAMES[index]}`} />
          </button>
        ))}
      </div>
      <input
        type="file"
        accept="image/*"
        multiple
        aria-label="Files on this computer"
        onChange={event => pickFiles(event.target.files)}
      />
      <button className="control" type="button" onClick={() => closeDialog([])}>
        Cancel
      </button>
    </SystemDialog>
  );
}
