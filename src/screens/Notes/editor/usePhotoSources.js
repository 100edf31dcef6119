import { LIMITS } from '@fieldturn/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAction } from '../../../components/index.js';
import { useServices, useWorkspace } from '../../../store/context.js';
import { dropPictures, keepPictures } from '../../../store/photos/pictures.js';

/** Adds photos to the form from the camera or the library. `problem` is a coded error. */
export function usePhotoSources({ photos, addPhotos, resumed }) {
  const navigation = useNavigation();
  const services = useServices();
  const { files } = useWorkspace();
  const [problem, setProblem] = useState(null);
  const room = LIMITS.notePhotos - photos.length;

  const [addFrom, busy] = useAction(async (choose) => {
    setProblem(null);
    try {
      const result = await keepPictures({ services, files }, await choose(), room);
      // The user may have discarded the note while these were being resized.
      if (!navigation.isFocused()) return dropPictures(files, result.pictures);
      addPhotos(result.pictures);
      setProblem(result.problem);
    } catch (error) {
      setProblem(error);
    }
  });

  const addInterrupted = useEffectEvent(() => addFrom(services.camera.interrupted));
  useEffect(() => {
    if (resumed) addInterrupted();
  }, [resumed]);

  return {
    busy,
    problem,
    hasRoom: room > 0,
    take: () => addFrom(services.camera.take),
    pick: () => addFrom(() => services.camera.pick(room)),
  };
}
