export default {
  map: {
    zoomIn: 'Приближаване',
    zoomOut: 'Отдалечаване',
  },
};
