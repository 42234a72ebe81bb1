import { useEffect } from 'react';

import { useAppContext } from '@ui/shared/hooks/store';

/** When a form closes, deletes the photos that it replaced, removed, or picked without saving. */
export function usePhotoCleanup(): void {
  const { photos } = useAppContext().storage;
  useEffect(
    () => () => {
      photos.releaseDraftPhotos();
    },
    [photos],
  );
}
