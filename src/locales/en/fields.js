export default {
  map: {
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
};
