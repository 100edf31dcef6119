import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../components/index.js';
import { codedError } from '../../domain/codedError.js';
import { checkFileSize, readFarmFile } from '../../domain/exchange/index.js';
import { useServices } from '../../store/context.js';
import { nextFrame } from './nextFrame.js';

const MS_BETWEEN_FRAMES = 120;

/**
 * Picks a file and reads it. The state holds the `picked` file with either `progress` or the `file`
 * as read; or else the `error` that refused it.
 */
export function useFarmFile() {
  const { t } = useTranslation();
  const { documents } = useServices();
  const [state, setState] = useState({});
  const isShown = useRef(true);

  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
    };
  }, []);

  async function read(picked, nameColumn) {
    let drawnAt = -Infinity;

    async function onProgress(progress) {
      if (performance.now() - drawnAt < MS_BETWEEN_FRAMES) return;
      if (!isShown.current) throw codedError('abandoned');
      setState({ picked, progress });
      await nextFrame();
      drawnAt = performance.now();
    }

    await onProgress(0);
    const options = { nameColumn, unnamed: t('exchange.unnamed'), onProgress };
    setState({ picked, file: await readFarmFile(picked.bytes, picked.name, options) });
  }

  const refuse = (error) => setState({ error });

  const [choose] = useAction(() =>
    documents
      .pick(checkFileSize)
      .then((picked) => picked && read(picked))
      .catch(refuse),
  );

  return { ...state, choose, takeNamesFrom: (column) => read(state.picked, column).catch(refuse) };
}
