import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useCellSize } from '../../../components/crops/index.js';
import { gridYears } from '../../../domain/seasons/index.js';

const ROOM_FOR_SIX = 640;
const NEAR_SEASONS = 3;

/** The grid's years and sizes. A phone shows three seasons and scrolls, or fits all six. */
export function useGridLayout(today) {
  const { width } = useWindowDimensions();
  const { height: rowHeight } = useCellSize();
  const [fitAll, setFitAll] = useState(false);

  return useMemo(() => {
    const years = gridYears(today);
    const wide = width >= ROOM_FOR_SIX;
    const scrolls = !wide && !fitAll;
    const columns = scrolls ? NEAR_SEASONS : years.length;
    const nameWidth = Math.round(width * (scrolls ? 0.3 : 0.24));
    // A sliver of the next season shows that the grid scrolls.
    const cellWidth = Math.floor((width - nameWidth - (scrolls ? 10 : 4)) / columns);
    const contentWidth = width + (years.length - columns) * cellWidth;
    return {
      today,
      years,
      wide,
      fitAll,
      setFitAll,
      scrolls,
      columns,
      nameWidth,
      cellWidth,
      contentWidth,
      rowHeight,
    };
  }, [today, width, rowHeight, fitAll]);
}
