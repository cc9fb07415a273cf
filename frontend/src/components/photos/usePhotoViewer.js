import { useState } from 'react';
import PhotoViewer from './PhotoViewer';

/** The caller renders `viewer`. It follows its photo when `urls` change, and closes if that photo is removed. */
export function usePhotoViewer(urls) {
  const [viewedUrl, setViewedUrl] = useState(null);
  const index = urls.indexOf(viewedUrl);

  return {
    openPhoto: setViewedUrl,
    viewer: index !== -1 && (
      <PhotoViewer
        urls={urls}
        index={index}
        onIndexChange={(newIndex) => setViewedUrl((current) => current && urls[newIndex])}
        onClose={() => setViewedUrl(null)}
      />
    ),
  };
}
