import { LIMITS } from '@fieldturn/contract';
import { useState } from 'react';
import { useAction } from '../../../components/index.js';
import { useServices } from '../../../store/context.js';
import { draftPhotos } from '../../../store/photos/pictures.js';

/** Adds photos to the form from the camera or the library. `problem` is a coded error. */
export function usePhotoSources({ photos, addPhotos }) {
  const services = useServices();
  const [problem, setProblem] = useState(null);
  const room = LIMITS.notePhotos - photos.length;

  const [addFrom, busy] = useAction(async (choose) => {
    setProblem(null);
    try {
      const result = await draftPhotos(services, await choose(), room);
      addPhotos(result.drafts);
      setProblem(result.problem);
    } catch (error) {
      setProblem(error);
    }
  });

  return {
    busy,
    problem,
    hasRoom: room > 0,
    take: () => addFrom(() => services.camera.take()),
    pick: () => addFrom(() => services.camera.pick(room)),
  };
}
